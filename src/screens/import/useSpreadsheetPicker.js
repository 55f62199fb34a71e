import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { pickSpreadsheet } from '../../store/import/importThunks';

/**
 * `spreadsheet` is the last file that could be read, as `{ fileName, table, sequenceNumber }`.
 * A cancelled picker or a refused file leaves it unchanged.
 */
export function useSpreadsheetPicker() {
  const dispatch = useDispatch();
  const { alerts } = useServices();
  const [spreadsheet, setSpreadsheet] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile() {
    setIsPicking(true);
    const result = await dispatch(pickSpreadsheet()).finally(() => setIsPicking(false));
    if (result?.error) {
      alerts.showAlert({ title: 'Couldn’t import this file', message: result.error });
    } else if (result) {
      setSpreadsheet({ ...result, sequenceNumber: (spreadsheet?.sequenceNumber ?? 0) + 1 });
    }
  }

  return { spreadsheet, isPicking, chooseFile };
}
