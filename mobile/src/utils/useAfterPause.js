import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** What has been typed, once the typing pauses. */
export const useAfterPause = (text) => {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const pause = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);
  return settled;
};
