import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/display/ListRow';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { formatProjectSize } from '../../../domain/projects/projectSize';
import { PROJECT_STATUS_LABELS } from '../../../domain/projects/statusLabels';
import { joinDetails } from '../../../domain/text';

/** `summary` is a ProjectSummary. */
export function PatternProjectRow({ summary }) {
  const { project, pattern, photoId } = summary;
  const navigation = useNavigation();

  return (
    <ListRow
      title={project.name}
      subtitle={joinDetails([
        PROJECT_STATUS_LABELS[project.status],
        project.size && `Size ${formatProjectSize(project.size, pattern)}`,
      ])}
      leading={<Thumbnail photoId={photoId} size={42} placeholderIcon={RECORD_ICONS.project} />}
      hasChevron
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}
