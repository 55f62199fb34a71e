import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/display/EmptyState';
import { NameSheet } from '../../components/form/NameSheet';
import { HeaderItems } from '../../components/layout/HeaderItems';
import { DIRECTORY_ENTRY_NOUNS, parseEntryName } from '../../domain/directories';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectDirectoryEntries } from '../../store/directories/directorySelectors';
import { getOrCreateDirectoryEntry } from '../../store/directories/directoryThunks';
import { saveChangedFields } from '../../store/records/saveChanges';
import { DirectoryEntryRow } from './DirectoryEntryRow';
import { DIRECTORY_LABELS } from './directoryLabels';
import { GroupedList } from './GroupedList';

export function DirectoryScreen({ route }) {
  const { directoryType } = route.params;
  const dispatch = useDispatch();
  const entries = useSelector((state) => selectDirectoryEntries(state, directoryType));
  const addSheet = useDisclosure();
  const [renamedEntry, setRenamedEntry] = useState(null);
  const { title, icon, emptyMessage } = DIRECTORY_LABELS[directoryType];
  const noun = DIRECTORY_ENTRY_NOUNS[directoryType];

  return (
    <>
      <HeaderItems
        right={<IconButton icon="plus" label={`New ${noun}`} onPress={addSheet.open} />}
      />
      <GroupedList
        title={title}
        data={entries}
        renderRow={(entry) => <DirectoryEntryRow entry={entry} onRename={setRenamedEntry} />}
        ListEmptyComponent={
          <EmptyState
            icon={icon}
            title={`No ${title.toLowerCase()} yet`}
            message={emptyMessage}
            action={{ label: `Add ${noun}`, icon: 'plus', onPress: addSheet.open }}
          />
        }
      />
      {addSheet.isOpen && (
        <NameSheet
          title={`New ${noun}`}
          saveLabel="Add"
          parseText={(text) => parseEntryName(text, entries)}
          onSave={(name) => dispatch(getOrCreateDirectoryEntry(directoryType, name))}
          onClose={addSheet.close}
        />
      )}
      {renamedEntry && (
        <NameSheet
          title="Rename"
          saveLabel="Save"
          initialName={renamedEntry.name}
          parseText={(text) => parseEntryName(text, entries, renamedEntry.id)}
          onSave={(name) => dispatch(saveChangedFields('directoryEntry', renamedEntry, { name }))}
          onClose={() => setRenamedEntry(null)}
        />
      )}
    </>
  );
}
