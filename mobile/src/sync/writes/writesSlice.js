import { createSlice } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';

import { cacheWiped } from '../../store/sessionSlice';
import { stored } from '../../store/stored';

const SECRET_FIELD = /"\w*(password|token|secret)\w*":/i;

/**
 * The writes whose outcome the person has not been told: `{ key, name, arg, status, message? }`.
 * The status is `sending` while a form waits, then `unanswered`, and at last `done` or `refused`.
 */
const writesSlice = createSlice({
  name: 'writes',
  initialState: { untold: [] },
  reducers: {
    writeSent: (state, { payload: write }) => {
      state.untold = state.untold.filter(({ key }) => key !== write.key);
      state.untold.push({ ...write, status: 'sending' });
    },
    writeUpdated: (state, { payload }) => {
      Object.assign(state.untold.find(({ key }) => key === payload.key) ?? {}, payload);
    },
    writeForgotten: (state, { payload }) => {
      state.untold = state.untold.filter(({ key }) => key !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(cacheWiped, () => ({ untold: [] })),
});

export const { writeForgotten, writeSent, writeUpdated } = writesSlice.actions;

export const selectWrites = (state) => state.writes.untold;

const holdsSecret = ({ secret, arg }) => secret || SECRET_FIELD.test(JSON.stringify(arg));

// After a restart, no form is waiting any more.
const toStored = (write) =>
  write.status === 'sending' ? { ...write, status: 'unanswered' } : write;

export const createWritesReducer = () =>
  stored('writes', writesSlice.reducer, {
    throttle: 0,
    transforms: [
      createTransform(
        (writes) => writes.filter((write) => !holdsSecret(write)).map(toStored),
        null,
        {
          whitelist: ['untold'],
        },
      ),
    ],
  });
