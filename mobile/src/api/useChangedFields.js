import { useRef } from 'react';

/**
 * Gives `changedFields(stored, wanted)`: what an edit must send, or null. The rest is left out, so
 * a colleague's other changes stand. A field sent once is always sent again, because after a lost
 * reply the server may hold either value.
 */
export const useChangedFields = () => {
  const sent = useRef(new Set());

  return (stored, wanted) => {
    const changes = Object.entries(wanted).filter(
      ([field, value]) => stored[field] !== value || sent.current.has(field),
    );
    changes.forEach(([field]) => sent.current.add(field));
    return changes.length > 0 ? Object.fromEntries(changes) : null;
  };
};
