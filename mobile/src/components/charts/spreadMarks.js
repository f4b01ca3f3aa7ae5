/**
 * Takes `{ x, icon }` from left to right, and gives each icon's shift, so that none covers another.
 * An icon that would touch its like is left out, with null.
 */
export const spreadMarks = (marks, size) => {
  const shown = [];
  return marks.reduceRight((shifts, { x, icon }) => {
    if (shown.some((other) => other.icon === icon && other.x - x < size)) return [null, ...shifts];
    const shift = Math.min(0, (shown.at(-1)?.x ?? Infinity) - size - x);
    shown.push({ icon, x: x + shift });
    return [shift, ...shifts];
  }, []);
};
