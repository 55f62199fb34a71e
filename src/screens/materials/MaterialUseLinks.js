import { useSelector } from 'react-redux';

import { ListRow } from '../../components/display/ListRow';
import { RECORD_ICONS } from '../../components/icons/recordIcons';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { PROJECT_STATUS_LABELS } from '../../domain/projects/statusLabels';
import { isActiveRecord } from '../../domain/records';
import { selectActiveRecord } from '../../store/records/recordSelectors';
import { MATERIAL_THUMBNAIL_SIZE, StockItemRow } from './StockItemRow';

/** Links to a use's item and project, except the one that `currentRouteName` already shows. */
export function MaterialUseLinks({ stockItem, projectId, currentRouteName, onNavigate }) {
  const project = useSelector((state) => selectActiveRecord(state, 'project', projectId));

  return (
    <>
      {currentRouteName !== 'StockDetail' && isActiveRecord(stockItem?.record) && (
        <StockItemRow
          stockItem={stockItem}
          aria-label={`Open ${stockItem.name}`}
          hasChevron
          onPress={() => onNavigate('StockDetail', { kind: stockItem.kind, itemId: stockItem.id })}
        />
      )}
      {currentRouteName !== 'ProjectDetail' && project && (
        <ListRow
          title={project.name}
          subtitle={PROJECT_STATUS_LABELS[project.status]}
          aria-label={`Open ${project.name}`}
          leading={
            <Thumbnail
              photoId={project.photoIds?.[0]}
              size={MATERIAL_THUMBNAIL_SIZE}
              placeholderIcon={RECORD_ICONS.project}
            />
          }
          hasChevron
          onPress={() => onNavigate('ProjectDetail', { projectId })}
        />
      )}
    </>
  );
}
