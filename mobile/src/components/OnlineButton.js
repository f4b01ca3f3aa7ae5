import { useState } from 'react';

import { confirm } from '../services/overlays';
import { useOffline } from '../sync';
import { attempt } from './attempt';
import Button from './Button';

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
