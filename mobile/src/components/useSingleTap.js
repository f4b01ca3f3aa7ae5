import { useRef } from 'react';

const DOUBLE_TAP = { withinMs: 350, withinPoints: 24 };

let last = {};

const followsLast = ({ pointerType, detail, pageX, pageY }) =>
  pointerType === 'mouse'
    ? detail === 2
    : Date.now() - last.at < DOUBLE_TAP.withinMs &&
      Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.withinPoints;

/**
 * Drops the second half of a double tap when it lands on whatever has moved under the finger, or
 * would start the same task (a handler that gives a promise) again. A stepper gets every tap.
 */
export const useSingleTap = (onPress) => {
  const control = useRef(null);
  return (event) => {
    const tap = event?.nativeEvent ?? {};
    if (followsLast(tap) && (last.control !== control || last.beganTask)) return undefined;
    const result = onPress?.(event);
    last = {
      control,
      at: Date.now(),
      pageX: tap.pageX,
      pageY: tap.pageY,
      beganTask: !!result?.then,
    };
    return result;
  };
};
