import { formatPatternCsv } from '../../domain/export/patternCsv';
import { formatProjectCsv } from '../../domain/export/projectCsv';
import { formatStockCsv } from '../../domain/export/stockCsv';
import { compareByName } from '../../domain/ordering';
import { getStockFields } from '../../domain/stock/itemFields';
import { selectDirectoryEntryName } from '../directories/directorySelectors';
import { selectPatternSummaries } from '../patterns/patternSelectors';
import { selectProjectCosts } from '../projects/costSelectors';
import { selectProjectMaterialUses } from '../projects/materialSelectors';
import { selectQueuePositions } from '../projects/queueSelectors';
import { selectActiveRecord, selectActiveRecords, selectRecord } from '../records/recordSelectors';
import { selectFormatSettings, selectFormatters } from '../settings/settingSelectors';
import { selectRestocksByItemId, selectStockItems } from '../stock/stockSelectors';

function selectStockCsv(state, kind) {
  return formatStockCsv(kind, [...selectStockItems(state, kind)].sort(compareByName), {
    settings: selectFormatSettings(state),
    restocksByItemId: selectRestocksByItemId(state),
    getEntryName: (entryId) => selectDirectoryEntryName(state, entryId),
  });
}

function selectMaterialLabels(state, projectId) {
  const { formatQuantity } = selectFormatters(state);
  return selectProjectMaterialUses(state, projectId).flatMap(({ itemKind, itemId, quantity }) => {
    const item = selectRecord(state, itemKind, itemId);
    return item ? `${item.name} (${formatQuantity(quantity, getStockFields(item).unit)})` : [];
  });
}

function selectProjectCsv(state) {
  const projectRows = [...selectActiveRecords(state, 'project')]
    .sort(compareByName)
    .map((project) => ({
      project,
      cost: selectProjectCosts(state).get(project.id),
      queuePosition: selectQueuePositions(state).get(project.id),
      patternName: selectActiveRecord(state, 'pattern', project.patternId)?.name,
      materials: selectMaterialLabels(state, project.id),
    }));
  return formatProjectCsv(projectRows, selectFormatSettings(state));
}

/**
 * Returns the CSV text of the active records of `type`, by name. It is not memoized.
 *
 * @param {'fabric' | 'notion' | 'project' | 'pattern'} type
 */
export function selectCsv(state, type) {
  if (type === 'pattern') {
    return formatPatternCsv(selectPatternSummaries(state), selectFormatSettings(state));
  }
  return type === 'project' ? selectProjectCsv(state) : selectStockCsv(state, type);
}
