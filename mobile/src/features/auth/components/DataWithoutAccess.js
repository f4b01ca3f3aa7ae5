import { t } from '@event-sales/core/language';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { Notice, Text } from '../../../components';
import { postAnonymously } from '../../../store/sessionActions';
import { deleteAccount } from '../deletedAccount';
import { sharePersonalData } from '../personalData';
import PasswordAction from './PasswordAction';

/** For someone whose password was right, but who has no organization to sign in to. */
const DataWithoutAccess = ({ email, serverUrl, message }) => {
  const dispatch = useDispatch();
  const userId = useRef(null);
  const post = (url, password) =>
    dispatch(postAnonymously(url, { email, password }, { baseURL: serverUrl }));

  const remove = async (password) => {
    userId.current ??= (await post('/auth/export-data', password)).account.id;
    const account = { serverUrl, userId: userId.current };
    await dispatch(deleteAccount(account, () => post('/auth/delete-account', password)));
  };

  return (
    <>
      <Notice tone="error">{message}</Notice>
      <Text tone="muted">
        {t(
          'Ask an organizer to invite or reactivate you. You can still export or delete your data.',
        )}
      </Text>
      <PasswordAction
        icon="export-variant"
        label={t('Export my data')}
        message={t('You get a file with everything that is stored about {email}.', { email })}
        action={t('Export')}
        run={(password) => post('/auth/export-data', password).then(sharePersonalData)}
      />
      <PasswordAction
        danger
        icon="delete-outline"
        label={t('Delete my account')}
        message={t(
          "This removes {email} for good. Your sales stay in each organization's books, without your name.",
          { email },
        )}
        action={t('Delete')}
        run={remove}
      />
    </>
  );
};

export default DataWithoutAccess;
