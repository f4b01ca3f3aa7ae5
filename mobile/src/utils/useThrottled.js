import { startTransition, useEffect, useRef, useState } from 'react';

/** Follows `value` at once after a quiet spell, and otherwise once in `everyMs`. */
export const useThrottled = (value, everyMs) => {
  const [shown, setShown] = useState(value);
  const shownAt = useRef(-Infinity);
  useEffect(() => {
    if (shown === value) return undefined;
    const show = () => {
      shownAt.current = performance.now();
      startTransition(() => setShown(value));
    };
    const timer = setTimeout(show, Math.max(0, shownAt.current + everyMs - performance.now()));
    return () => clearTimeout(timer);
  }, [everyMs, shown, value]);
  return shown;
};
