/** A copy of the list with the item at `index` moved one place: `step` is -1 or 1. */
export const moved = (list, index, step) =>
  Object.assign([...list], { [index]: list[index + step], [index + step]: list[index] });

/** Facts that stand alone, on one line. Empty ones are left out. */
export const joined = (...facts) => facts.filter(Boolean).join(' · ');
