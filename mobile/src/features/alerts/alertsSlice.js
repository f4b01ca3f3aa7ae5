import { plus, totalEffect } from '@event-sales/core/figures';
import { createSlice, original } from '@reduxjs/toolkit';

const latest = (...instants) => instants.filter(Boolean).sort().at(-1);

/**
 * `heard` is the followed event's `news`, as far as this phone has been told of it. Its `unbroken`
 * is the `seq` and the time up to which nothing was missed.
 */
const slice = createSlice({
  name: 'alerts',
  initialState: { permission: 'unasked', heard: null, seenMilestones: null },
  reducers: {
    permissionRead: (state, { payload }) => {
      // Android reports a refusal as it does a question never asked.
      const refused = payload === 'unasked' && state.permission !== 'unasked';
      state.permission = refused ? 'denied' : payload;
    },
    changesHeard: (state, { payload: changes }) => {
      // A plain copy, since a rush would read and write the draft hundreds of times.
      const heard = { ...original(state).heard };
      const fresh = changes.filter(({ eventId, seq }) => eventId === heard.id && seq > heard.seq);
      if (fresh.length === 0 || !heard.news) return;
      heard.seq = Math.max(...fresh.map(({ seq }) => seq));
      heard.news = plus(heard.news, totalEffect(fresh.filter(({ news }) => news)));
      for (const { seq, createdAt } of fresh) {
        if (seq - 1 !== heard.unbroken?.seq) break;
        heard.unbroken = { seq, at: latest(heard.unbroken.at, createdAt) };
      }
      state.heard = heard;
    },
    caughtUp: (state, { payload: { id, ownSales, seq, news, updatedAt, latestSales } }) => {
      const at = latest(updatedAt, latestSales[0]?.createdAt, state.heard?.unbroken?.at);
      state.heard = { id, ownSales, seq, news, unbroken: { seq, at } };
    },
    milestonesSeen: (state, { payload }) => {
      state.seenMilestones = payload;
    },
    unfollowed: (state) => {
      state.seenMilestones = null;
      state.heard = null;
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectSeenMilestones: (state) => state.seenMilestones,
    selectHeard: (state) => state.heard,
  },
});

export const { permissionRead, changesHeard, caughtUp, milestonesSeen, unfollowed } = slice.actions;
export const { selectPermission, selectHeard, selectSeenMilestones } = slice.selectors;
export default slice.reducer;
