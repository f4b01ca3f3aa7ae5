import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '../../../services/motion';

/** Swells for a moment when `value` changes. The figure itself is never an in-between amount. */
const Pulse = ({ value, children }) => {
  const [scale] = useState(() => new Animated.Value(1));
  const shown = useRef(value);
  const still = useReducedMotion();
  useEffect(() => {
    if (shown.current === value) return;
    shown.current = value;
    if (still) return;
    const to = (toValue, duration) =>
      Animated.timing(scale, { toValue, duration, useNativeDriver: true });
    Animated.sequence([to(1.05, 90), to(1, 260)]).start();
  }, [value, still, scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
};

export default Pulse;
