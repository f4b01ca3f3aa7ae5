import { useState } from 'react';

import { attempt, Button, confirm } from '../../../components';
import { useOffline } from '../../../store/connectionSlice';

/** Asks `question`, if there is one, then awaits `run` and toasts `done` or the failure. */
const OnlineButton = ({ question, run, done, ...button }) => {
  const [busy, setBusy] = useState(false);
  const press = async () => {
    if (question && !(await confirm({ ...question, danger: true }))) return;
    setBusy(true);
    await attempt(run(), done);
    setBusy(false);
  };
  return <Button kind="danger" busy={busy} disabled={useOffline()} onPress={press} {...button} />;
};

export default OnlineButton;
