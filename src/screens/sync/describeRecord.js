import { selectRecord } from '../../store/records/recordSelectors';

const TYPE_LABELS = {
  fabric: 'Fabric',
  notion: 'Notion',
  restock: 'Purchase',
  stockAdjustment: 'Stock adjustment',
  project: 'Project',
  projectQueue: 'Sewing order',
  materialUse: 'Project material',
  pattern: 'Pattern',
  shoppingItem: 'Shopping item',
  directoryEntry: 'List entry',
  setting: 'Preference',
};

function getDetailRoute(type, id) {
  switch (type) {
    case 'fabric':
    case 'notion':
      return { name: 'StockDetail', params: { kind: type, itemId: id } };
    case 'project':
      return { name: 'ProjectDetail', params: { projectId: id } };
    case 'pattern':
      return { name: 'PatternDetail', params: { patternId: id } };
    default:
      return null;
  }
}

export function getRecordTypeLabel(type) {
  return TYPE_LABELS[type] ?? 'Item';
}

/** A record without a name of its own, such as a restock, goes by that of its fabric or notion. */
export function selectRecordName(state, record) {
  const isStockMovement = record.itemKind === 'fabric' || record.itemKind === 'notion';
  return isStockMovement ? selectRecord(state, record.itemKind, record.itemId)?.name : record.name;
}

/** Returns the route of the screen on which the owner can change the record, or `null`. */
export function getRecordRoute({ type, record }) {
  if (record.deleted) {
    return null;
  }
  if (type === 'materialUse') {
    return getDetailRoute('project', record.projectId);
  }
  return getDetailRoute(type, record.id) ?? getDetailRoute(record.itemKind, record.itemId);
}
