import { plus, totalEffect } from '@event-sales/core/figures';
import { createSlice } from '@reduxjs/toolkit';

/** `heard` is the followed event's totals, as far as this phone has been told of its sales. */
const slice = createSlice({
  name: 'alerts',
  initialState: { permission: 'unasked', heard: null },
  reducers: {
    permissionRead: (state, { payload }) => {
      // Android reports a refusal as it does a question never asked.
      const refused = payload === 'unasked' && state.permission !== 'unasked';
      state.permission = refused ? 'denied' : payload;
    },
    changesHeard: (state, { payload: changes }) => {
      const { heard } = state;
      const news = changes.filter(({ eventId, seq }) => eventId === heard?.id && seq > heard.seq);
      if (news.length === 0) return;
      const seq = Math.max(...news.map((change) => change.seq));
      state.heard = { ...plus(heard, totalEffect(news)), seq };
    },
    caughtUp: (state, { payload: { id, ownSales, seq, sold, revenueCents } }) => {
      state.heard = { id, ownSales, seq, sold, revenueCents };
    },
    unfollowed: (state) => {
      state.heard = null;
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectHeard: (state) => state.heard,
  },
});

export const { permissionRead, changesHeard, caughtUp, unfollowed } = slice.actions;
export const { selectPermission, selectHeard } = slice.selectors;
export default slice.reducer;
