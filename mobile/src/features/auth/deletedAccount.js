import { t } from '@event-sales/core/language';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useForeground } from '../../services/foreground';
import { postAnonymously, signOut } from '../../store/sessionActions';
import { noticeChanged } from '../../store/sessionSlice';
import { useOffline } from '../../sync';

/** False also when the server cannot be asked. An account is `{ serverUrl, userId }`. */
const isDeleted = (account) => (dispatch) =>
  dispatch(
    postAnonymously('/auth/account-status', { id: account.userId }, { baseURL: account.serverUrl }),
  ).then(
    ({ exists }) => exists === false,
    () => false,
  );

const forget = (account) => async (dispatch, getState) => {
  const { owner } = getState().session;
  if (owner?.userId === account.userId && owner.serverUrl === account.serverUrl) {
    await dispatch(signOut());
  }
  dispatch(
    noticeChanged({ tone: 'good', email: '', message: t('Your account has been deleted.') }),
  );
};

/** Deletes an account with `send`, and erases it here. A lost reply does not pass for a failure. */
export const deleteAccount = (account, send) => async (dispatch) => {
  await send().catch(async (error) => {
    if (!(await dispatch(isDeleted(account)))) throw error;
  });
  await dispatch(forget(account));
};

/** An ended session's cache waits for its owner, unless they have deleted their account. */
export const useForgetDeletedOwner = () => {
  const dispatch = useDispatch();
  const owner = useSelector(({ session }) => session.owner);
  const foreground = useForeground();
  const offline = useOffline();
  useEffect(() => {
    if (!owner || !foreground || offline) return;
    dispatch(isDeleted(owner)).then((deleted) => deleted && dispatch(forget(owner)));
  }, [dispatch, foreground, offline, owner]);
};
