import { getCurrentDate } from '../device/deviceSlice';
import { selectCsv } from './csvSelectors';

/** Thunk that opens the share sheet with the records of `type`. It rejects if sharing fails. */
export function shareCsv(type) {
  return (dispatch, getState, { sharing }) =>
    sharing.shareFile({
      fileName: `pintuck-${type}s-${dispatch(getCurrentDate())}.csv`,
      chunks: [new TextEncoder().encode(selectCsv(getState(), type))],
    });
}
