import { createSlice } from '@reduxjs/toolkit';

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState: { sequenceNumber: 0, message: null, undoWrites: null },
  reducers: {
    snackbarShown: (state, { payload: { message, undoWrites = null } }) => ({
      sequenceNumber: state.sequenceNumber + 1,
      message,
      undoWrites,
    }),
    snackbarDismissed: (state) => ({ ...state, message: null, undoWrites: null }),
  },
  selectors: {
    selectSnackbar: (state) => state,
  },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const { selectSnackbar } = snackbarSlice.selectors;
