import { IconButton } from '../../../components/controls/IconButton';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';

/** The buttons at the top right. Omit `onReorder` when the list does not show the queue. */
export function ProjectListActions({ onReorder, onOpenPatterns, onAdd }) {
  return (
    <>
      {onReorder && <IconButton icon="swap-vertical" label="Reorder queue" onPress={onReorder} />}
      <IconButton icon={RECORD_ICONS.pattern} label="Patterns" onPress={onOpenPatterns} />
      <IconButton icon="plus" label="New project" onPress={onAdd} />
    </>
  );
}
