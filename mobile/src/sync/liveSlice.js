import { createSlice } from '@reduxjs/toolkit';

const liveSlice = createSlice({
  name: 'live',
  initialState: { connectedAt: null },
  reducers: {
    connectedChanged: (state, { payload }) => {
      state.connectedAt = payload;
    },
  },
});

export const { connectedChanged } = liveSlice.actions;

export default liveSlice.reducer;
