import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '../../../services/motion';

// Longer than the pause between the batches of a rush, even while scrolling.
const QUIET_MS = 2500;

/**
 * Swells for a moment when `value` changes after a quiet spell, so it keeps still in a rush. The
 * figure itself is never an in-between amount.
 */
const Pulse = ({ value, children }) => {
  const [scale] = useState(() => new Animated.Value(1));
  const last = useRef({ value, changedAt: 0 });
  const still = useReducedMotion();
  useEffect(() => {
    if (last.current.value === value) return;
    const wasQuiet = Date.now() - last.current.changedAt > QUIET_MS;
    last.current = { value, changedAt: Date.now() };
    if (still || !wasQuiet) return;
    const to = (toValue, duration) =>
      Animated.timing(scale, { toValue, duration, useNativeDriver: true });
    Animated.sequence([to(1.05, 90), to(1, 260)]).start();
  }, [value, still, scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
};

export default Pulse;
