// A code in view is missed in some frames, as a hand shakes or the lens refocuses.
const GONE_AFTER_MS = 2000;

/** Remembers the codes that have been read, until they have left the camera's view. */
export const createHeldCodes = () => {
  /** Code → since when frames have lacked it, or null while it is in view. */
  const held = new Map();
  return {
    hold: (code) => held.set(code, null),

    /** Takes note of a frame, and gives its first code that has not been read. */
    freshIn: (codes, now) => {
      for (const [code, missingSince] of held) {
        if (codes.includes(code)) held.set(code, null);
        else if (missingSince === null) held.set(code, now);
        else if (now - missingSince >= GONE_AFTER_MS) held.delete(code);
      }
      return codes.find((code) => code && !held.has(code));
    },
  };
};
