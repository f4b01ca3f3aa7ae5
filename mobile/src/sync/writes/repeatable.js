import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useStore } from 'react-redux';

import { addEndpoint } from '../../api/api';
import { sendWrite } from './sending';
import { selectWrites } from './writesSlice';

export const declarations = new Map();

const keyed = ({ query, invalidatesTags }) => ({
  query: ({ key, arg }) => {
    const config = query(arg);
    return { method: 'POST', ...config, headers: { ...config.headers, 'Idempotency-Key': key } };
  },
  invalidatesTags:
    typeof invalidatesTags === 'function'
      ? (reply, error, { arg }) => invalidatesTags(reply, error, arg)
      : invalidatesTags,
});

/**
 * Declares a write that the server does once per `Idempotency-Key`, and gives its hook. The hook
 * gives `send(arg)`, which resolves to the reply or throws. A write that gets no reply is stored
 * and repeated until its outcome is known, and sending it again meanwhile is a repeat too.
 *
 * - `query(arg)`, `invalidatesTags`: as for a mutation. The method is POST unless given.
 * - `describe(arg)`: names the write in the notice that tells its outcome.
 * - `opens(arg)`: optional `[tab, screen, params]`, where its result can be seen.
 * - `identify(arg)`: optional; what makes two sends the same write. By default, all of `arg`.
 * - `secret`: never store it. Nor is any write stored that has a password or token field.
 * - `amendable`: one form makes one thing, so it repeats its unanswered write whatever has been
 *   typed since. `send` resolves to `{ ...arg, id }` as stored, and the form saves the rest as an edit.
 */
export const repeatable = (name, declaration) => {
  const { identify = (arg) => arg, secret, amendable } = declaration;
  declarations.set(name, declaration);
  addEndpoint(name, (build) => build.mutation(keyed(declaration)));
  const identityOf = (arg) => JSON.stringify(identify(arg));

  return function useRepeatable() {
    const { dispatch, getState } = useStore();
    // What this form reported as failed stays a repeat, even once its notice has been closed.
    const failed = useRef(new Map());

    return async (arg) => {
      const isSame = (write) => write.name === name && identityOf(write.arg) === identityOf(arg);
      const earlier =
        [...failed.current.values()].find((write) => amendable || isSame(write)) ??
        selectWrites(getState()).find((write) => isSame(write) && write.status !== 'refused');
      const write = earlier ?? { key: nanoid(), name, arg, secret };

      const { data, error, isSettled } = await dispatch(sendWrite(write, !!earlier));
      if (isSettled) failed.current.delete(write.key);
      else failed.current.set(write.key, write);
      if (error) throw error;
      return amendable ? { ...write.arg, id: data.id } : data;
    };
  };
};
