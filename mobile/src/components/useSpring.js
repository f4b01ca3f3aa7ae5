import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '../services/motion';

/** An animated value that springs to 1 when `on`, and back to 0. */
export const useSpring = (on) => {
  const toValue = on ? 1 : 0;
  const [value] = useState(() => new Animated.Value(toValue));
  const still = useReducedMotion();
  useEffect(() => {
    if (still) {
      value.setValue(toValue);
      return undefined;
    }
    const spring = Animated.spring(value, { toValue, speed: 18, useNativeDriver: true });
    spring.start();
    return spring.stop;
  }, [still, toValue, value]);
  return (from, to) => value.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
};
