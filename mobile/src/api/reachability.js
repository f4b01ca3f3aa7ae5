import { createAction } from '@reduxjs/toolkit';

export const serverUnreachable = createAction('server/unreachable');

export const serverAnswered = createAction('server/answered');

/** The server answered with data. */
export const synced = createAction('server/synced', () => ({ payload: Date.now() }));
