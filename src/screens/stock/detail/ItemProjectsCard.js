import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { ListRow } from '../../../components/display/ListRow';
import { RECORD_ICONS } from '../../../components/icons/recordIcons';
import { PagedList } from '../../../components/display/PagedList';
import { SectionCard } from '../../../components/layout/SectionCard';
import { Thumbnail } from '../../../components/photos/Thumbnail';
import { PROJECT_STATUS_LABELS } from '../../../domain/projects/statusLabels';
import { joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectProjectUsages } from '../../../store/stock/historySelectors';

export function ItemProjectsCard({ stockItem }) {
  const navigation = useNavigation();
  const { formatQuantity } = useFormatters();
  const usages = useSelector((state) => selectProjectUsages(state, stockItem.record));

  function renderRow({ project, quantity }) {
    return (
      <ListRow
        key={project.id}
        title={project.name}
        subtitle={joinDetails([
          PROJECT_STATUS_LABELS[project.status],
          formatQuantity(quantity, stockItem.unit),
        ])}
        leading={
          <Thumbnail
            photoId={project.photoIds?.[0]}
            size={42}
            placeholderIcon={RECORD_ICONS.project}
          />
        }
        hasChevron
        role="link"
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      />
    );
  }

  if (usages.length === 0) {
    return null;
  }
  return (
    <SectionCard icon={RECORD_ICONS.project} title="Projects">
      <PagedList pageSize={10} items={usages} renderItem={renderRow} />
    </SectionCard>
  );
}
