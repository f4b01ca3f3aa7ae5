import { createSlice } from '@reduxjs/toolkit';

const liveSlice = createSlice({
  name: 'live',
  initialState: { connected: false },
  reducers: {
    connectedChanged: (state, { payload }) => {
      state.connected = payload;
    },
  },
});

export const { connectedChanged } = liveSlice.actions;

export default liveSlice.reducer;
