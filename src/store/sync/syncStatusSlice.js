import { createSlice } from '@reduxjs/toolkit';

/** The outcome and progress of sync since launch. Not persisted. */
export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: { isSignedOut: false },
  reducers: {},
  selectors: {
    selectIsSignedOut: (state) => state.isSignedOut,
  },
});

export const { selectIsSignedOut } = syncStatusSlice.selectors;
