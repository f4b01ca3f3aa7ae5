import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

import { isFinal } from './errors';

/**
 * Creates one thing through the mutation `create({ key, ...data })`. After a lost reply, the next
 * call repeats the first request whatever it is given. So it resolves to `{ id, ...data }` as
 * stored, and the caller saves what has been typed since as an edit.
 */
export const useCreateOnce = (create) => {
  const unanswered = useRef(null);

  return async (data) => {
    const request = (unanswered.current ??= { key: nanoid(), data });
    const { data: created, error } = await create({ key: request.key, ...request.data });
    if (!error || isFinal(error)) unanswered.current = null;
    if (error) throw error;
    return { ...request.data, id: created.id };
  };
};
