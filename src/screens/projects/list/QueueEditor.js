import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useDispatch, useSelector } from 'react-redux';

import { TextButton } from '../../../components/controls/TextButton';
import { HeaderItems } from '../../../components/layout/HeaderItems';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { filterProjectsByStatus } from '../../../domain/projects/projectSearch';
import { applyDraftOrder, formatQueuePosition } from '../../../domain/projects/queue';
import { selectProjectSummaries } from '../../../store/projects/projectSelectors';
import { saveQueueOrder } from '../../../store/projects/queueThunks';
import { screenContent } from '../../../theme/layout';
import { QueueRow } from './QueueRow';

/** Drag mode. The new order is a draft until Done saves it. */
export function QueueEditor({ onClose }) {
  const dispatch = useDispatch();
  const summaries = useSelector(selectProjectSummaries);
  const [draftIds, setDraftIds] = useState([]);
  const queue = useMemo(
    () => applyDraftOrder(filterProjectsByStatus(summaries, 'want'), draftIds),
    [summaries, draftIds],
  );
  const queueIds = queue.map(({ id }) => id);

  function moveProject({ from, to }) {
    setDraftIds(reorderItems(queueIds, from, to));
    impactAsync(ImpactFeedbackStyle.Medium);
    AccessibilityInfo.announceForAccessibility(`Moved to ${formatQueuePosition(to + 1)}`);
  }

  function saveAndClose() {
    if (draftIds.length > 0) {
      dispatch(saveQueueOrder(queueIds));
    }
    onClose();
  }

  return (
    <>
      <HeaderItems
        left={<TextButton label="Cancel" variant="headerAction" onPress={onClose} />}
        right={<TextButton label="Done" variant="rowTitle" onPress={saveAndClose} />}
      />
      <ReorderableList
        data={queue}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <QueueRow
            summary={item}
            index={index}
            isLast={index === queue.length - 1}
            onMove={moveProject}
          />
        )}
        ListHeaderComponent={
          <ScreenTitle title="Sewing queue" subtitle="Hold a project, then drag it up or down" />
        }
        onReorder={moveProject}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContent, gap: 0 },
});
