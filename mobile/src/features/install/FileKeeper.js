import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { appFiles } from '../../services/appFiles';
import { selectIsFetching, useOffline } from '../../sync';

const QUIET_MS = 300;
const LONGEST_WAIT_MS = 3000;
const RETRY_MS = 30_000;

/** True once the first screen has its replies, which on a weak signal must not share the line. */
const useFirstScreenShown = () => {
  const [shown, setShown] = useState(false);
  const fetching = useSelector((state) => !shown && selectIsFetching(state));
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), fetching ? LONGEST_WAIT_MS : QUIET_MS);
    return () => clearTimeout(timer);
  }, [fetching]);
  return shown;
};

/** Fetches the rest of the web app, and looks for a new one each time that the server returns. */
const FileKeeper = () => {
  const offline = useOffline();
  const isDue = useFirstScreenShown();
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    if (!isDue) return undefined;
    let timer;
    appFiles.keep().catch(() => {
      if (!offline) timer = setTimeout(() => setFailures(failures + 1), RETRY_MS);
    });
    return () => clearTimeout(timer);
  }, [isDue, offline, failures]);
  return null;
};

export default FileKeeper;
