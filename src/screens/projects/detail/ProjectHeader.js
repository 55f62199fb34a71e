import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { NameHeading } from '../../../components/display/NameHeading';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { formatQueuePosition } from '../../../domain/projects/queue';
import { joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/layout';
import { PatternLink } from './PatternLink';

function formatDates({ status, startDate, finishDate }, formatDate) {
  if (startDate && finishDate) {
    return `${formatDate(startDate)} – ${formatDate(finishDate)}`;
  }
  if (startDate) {
    return `${status === 'want' ? 'Start' : 'Started'} ${formatDate(startDate)}`;
  }
  return (
    finishDate && `${status === 'completed' ? 'Finished' : 'Finish'} ${formatDate(finishDate)}`
  );
}

export function ProjectHeader({ summary }) {
  const { project, photoId, queuePosition } = summary;
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const scheduleText = joinDetails([
    queuePosition && `${formatQueuePosition(queuePosition)} in your queue`,
    formatDates(project, formatDate),
  ]);
  const thumbnail = (
    <Thumbnail photoId={photoId} size={84} placeholderIcon={RECORD_ICONS.project} />
  );

  function openPhotos() {
    navigation.navigate('PhotoViewer', { photoIds: project.photoIds, initialIndex: 0 });
  }

  return (
    <View style={styles.header}>
      {project.photoIds?.length > 0 ? (
        <Touchable aria-label="View photos" onPress={openPhotos}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <View style={styles.text}>
        <NameHeading name={project.name} />
        <PatternLink summary={summary} />
        {Boolean(scheduleText) && (
          <AppText variant="secondary" style={styles.schedule}>
            {scheduleText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // The touch target of PatternLink extends under this line.
  schedule: { pointerEvents: 'none' },
});
