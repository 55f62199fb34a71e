import { useFormContext } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { DIRECTORY_ENTRY_NOUNS } from '../../domain/directories';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectDirectoryEntries } from '../../store/directories/directorySelectors';
import { getOrCreateDirectoryEntry } from '../../store/directories/directoryThunks';
import { NameSheet } from './NameSheet';
import { PickerField } from './PickerField';

/** Chooses an entry of the directory `directoryType`, and can add one in place. */
export function DirectoryField({ name, label, directoryType }) {
  const dispatch = useDispatch();
  const { setValue } = useFormContext();
  const entries = useSelector((state) => selectDirectoryEntries(state, directoryType));
  const nameSheet = useDisclosure();
  const addLabel = `New ${DIRECTORY_ENTRY_NOUNS[directoryType]}`;

  function addEntry(entryName) {
    const entry = dispatch(getOrCreateDirectoryEntry(directoryType, entryName));
    setValue(name, entry.id, { shouldDirty: true });
  }

  return (
    <>
      <PickerField
        name={name}
        label={label}
        options={entries.map((entry) => ({ value: entry.id, label: entry.name }))}
        addAction={{ label: addLabel, onPress: nameSheet.open }}
      />
      {nameSheet.isOpen && (
        <NameSheet title={addLabel} saveLabel="Add" onSave={addEntry} onClose={nameSheet.close} />
      )}
    </>
  );
}
