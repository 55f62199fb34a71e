import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { getCurrentDate } from '../../store/device/deviceSlice';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

/** Passes the chosen calendar date to `onSelect`, or `null` when `isClearable` and it is cleared. */
export function DateSheet({ title, value, isClearable = false, onSelect, onClose }) {
  const dispatch = useDispatch();
  const { DatePicker } = useServices();
  const [draftDate, setDraftDate] = useState(() => value ?? dispatch(getCurrentDate()));

  function selectAndClose(calendarDate) {
    onSelect(calendarDate);
    onClose();
  }

  return (
    <Sheet
      title={title}
      footer={<Button label="Done" onPress={() => selectAndClose(draftDate)} />}
      onClose={onClose}
    >
      <DatePicker label={title} value={draftDate} onChange={setDraftDate} />
      {isClearable && Boolean(value) && (
        <Button variant="plain" label="Clear date" onPress={() => selectAndClose(null)} />
      )}
    </Sheet>
  );
}
