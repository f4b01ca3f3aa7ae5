import { useDispatch, useSelector } from 'react-redux';

import { OnlineButton, Text } from '../../../components';
import { postAnonymously, signOut } from '../../../store/sessionActions';
import { sessionEnded } from '../../../store/sessionSlice';
import { DELETED_NOTICE, sharePersonalData } from '../personalData';

/** For someone whose password was right, but who has no organization to sign in to. */
const DataWithoutAccess = ({ credentials, serverUrl, onDeleted }) => {
  const dispatch = useDispatch();
  const owner = useSelector(({ session }) => session.owner);
  const post = (url) => dispatch(postAnonymously(url, credentials, { baseURL: serverUrl }));

  const deleteAccount = async () => {
    await post('/auth/delete-account');
    // An expired session leaves its cache on the phone.
    const ownsCache =
      owner?.serverUrl === serverUrl && owner.email === credentials.email.toLowerCase();
    if (ownsCache) await dispatch(signOut());
    dispatch(sessionEnded(DELETED_NOTICE));
    onDeleted();
  };

  return (
    <>
      <Text tone="muted">
        Ask an organizer to invite or reactivate you. You can still export or delete your data.
      </Text>
      <OnlineButton
        kind="secondary"
        icon="export-variant"
        label="Export my data"
        run={() => post('/auth/export-data').then(sharePersonalData)}
      />
      <OnlineButton
        icon="delete-outline"
        label="Delete my account"
        question={{
          title: 'Delete your account?',
          message: `This removes ${credentials.email} for good. Your sales stay in each organization's books, without your name.`,
          action: 'Delete',
        }}
        run={deleteAccount}
      />
    </>
  );
};

export default DataWithoutAccess;
