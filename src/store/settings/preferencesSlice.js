import { createSlice } from '@reduxjs/toolkit';

/** Choices that are persisted on this device and never synced. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    appearance: 'system',
    fabricLayout: 'list',
    notionLayout: 'list',
    fabricSortOrder: 'newest',
    notionSortOrder: 'newest',
    projectStatusFilter: 'all',
    migrationDone: false,
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectPreference: (state, key) => state[key],
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreference } = preferencesSlice.selectors;
