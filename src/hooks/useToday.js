import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getCurrentDate } from '../store/device/deviceSlice';

/** Returns the calendar date on which the component mounted, for the default of a date field. */
export function useToday() {
  const dispatch = useDispatch();
  const [today] = useState(() => dispatch(getCurrentDate()));
  return today;
}
