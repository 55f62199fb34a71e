import { createSlice } from '@reduxjs/toolkit';

import { toCalendarDate } from '../../domain/calendarDate';

/** What selectors need to know about the device. Not persisted. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { locale: null, today: null, hasStorageError: false },
  reducers: {
    deviceStateChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectLocale: (state) => state.locale,
    selectToday: (state) => state.today,
    selectHasStorageError: (state) => state.hasStorageError,
  },
});

export const { deviceStateChanged } = deviceSlice.actions;
export const { selectLocale, selectToday, selectHasStorageError } = deviceSlice.selectors;

/** Thunk that reads today's calendar date from the clock. Use it for a date that is stored. */
export function getCurrentDate() {
  return (dispatch, getState, { clock }) => toCalendarDate(clock.getTime());
}

/** Reads the locale and the date, which can both change while the app is in the background. */
export function refreshDeviceState() {
  return (dispatch, getState, { locale }) => {
    dispatch(deviceStateChanged({ locale: locale.getLocale(), today: dispatch(getCurrentDate()) }));
  };
}
