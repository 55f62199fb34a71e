import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/controls/IconButton';
import { ListRow } from '../../components/display/ListRow';
import { Icon } from '../../components/icons/Icon';
import { DIRECTORY_ENTRY_NOUNS } from '../../domain/directories';
import { formatCount } from '../../domain/text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { selectEntryUsageCount } from '../../store/directories/directorySelectors';
import { deleteRecordWithUndo } from '../../store/records/undoableWrites';
import { spacing } from '../../theme/layout';
import { DIRECTORY_LABELS } from './directoryLabels';

export const DirectoryEntryRow = memo(function DirectoryEntryRow({ entry, onRename }) {
  const dispatch = useDispatch();
  const { confirmAction } = useConfirmation();
  const usageCount = useSelector((state) => selectEntryUsageCount(state, entry.id));
  const usageText =
    usageCount > 0 ? formatCount(usageCount, DIRECTORY_LABELS[entry.type].itemNoun) : 'Not used';

  function confirmDeletion() {
    return confirmAction({
      title: `Delete “${entry.name}”?`,
      message: `It is used by ${usageText}, which will be kept without this ${DIRECTORY_ENTRY_NOUNS[entry.type]}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  async function deleteEntry() {
    if (usageCount === 0 || (await confirmDeletion())) {
      dispatch(deleteRecordWithUndo('directoryEntry', entry.id, `Deleted “${entry.name}”`));
    }
  }

  return (
    <View style={styles.row}>
      <ListRow
        aria-label={`Rename ${entry.name}, ${usageText}`}
        title={entry.name}
        subtitle={usageText}
        trailing={<Icon name="pencil-outline" size={20} />}
        onPress={() => onRename(entry)}
        style={styles.renameButton}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${entry.name}`}
        size={20}
        color="textSecondary"
        onPress={deleteEntry}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.md },
  renameButton: { flex: 1, paddingRight: spacing.xs },
});
