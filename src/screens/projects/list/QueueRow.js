import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/icons/Icon';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { Card } from '../../../components/layout/Card';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { formatQueuePosition } from '../../../domain/projects/queue';
import { spacing } from '../../../theme/layout';
import { formatPatternAndSize } from './projectRowText';

// Long enough for a swipe to scroll the list instead.
const DRAG_DELAY_MS = 200;
const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

/** `onMove` receives `{ from, to }` indexes from the VoiceOver actions. */
export const QueueRow = memo(function QueueRow({ summary, index, isLast, onMove }) {
  const startDrag = useReorderableDrag();
  const actions = [index > 0 && MOVE_UP_ACTION, !isLast && MOVE_DOWN_ACTION].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent }) {
    const offset = nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1;
    onMove({ from: index, to: index + offset });
  }

  return (
    <Touchable
      aria-label={`${summary.project.name}, ${formatQueuePosition(index + 1)}`}
      testID="queue-row"
      accessibilityActions={actions}
      onAccessibilityAction={handleAccessibilityAction}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <AppText variant="groupTitle" color="primaryText" style={styles.position}>
          {index + 1}
        </AppText>
        <Thumbnail photoId={summary.photoId} size={48} placeholderIcon={RECORD_ICONS.project} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {summary.project.name}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {formatPatternAndSize(summary)}
          </AppText>
        </View>
        <Icon name="drag-horizontal-variant" color="textSecondary" />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The list shifts rows by the height of the dragged cell, so the spacing is part of the cell.
  cell: { paddingTop: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  position: { minWidth: spacing.xl, textAlign: 'center' },
  text: { flex: 1 },
});
