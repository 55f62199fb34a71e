import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { shareCsv } from '../../store/export/exportThunks';

/** `sharingType` is the record type whose share sheet is open, or `null`. Only one opens at a time. */
export function useCsvSharing() {
  const dispatch = useDispatch();
  const { alerts, crashReporter } = useServices();
  const [sharingType, setSharingType] = useState(null);

  async function shareRecords(type) {
    if (sharingType) {
      return;
    }
    setSharingType(type);
    try {
      await dispatch(shareCsv(type));
    } catch (error) {
      crashReporter.recordError(error);
      alerts.showAlert({
        title: 'Couldn’t export the file',
        message: 'Check that this device has free space, then try again.',
      });
    } finally {
      setSharingType(null);
    }
  }

  return { sharingType, shareRecords };
}
