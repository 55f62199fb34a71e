import { groupByField } from '../grouping';
import { formatCount } from '../text';

const RECORD_NOUNS = {
  fabric: ['fabric'],
  notion: ['notion'],
  project: ['project'],
  pattern: ['pattern'],
  shoppingItem: ['shopping item'],
  materialUse: ['project material'],
  restock: ['repeat purchase'],
  stockAdjustment: ['stock adjustment'],
  directoryEntry: ['shop, type or category', 'shops, types or categories'],
  projectQueue: ['sewing queue'],
  setting: ['setting'],
};

/**
 * Groups the `comparisons` that have `outcome` by record type, most familiar type first.
 *
 * @returns {{ type: string, countText: string, names: string[] }[]}
 */
function summarizeOutcome(comparisons, outcome) {
  const groups = groupByField(
    comparisons.filter((comparison) => comparison.outcome === outcome),
    'type',
  );
  return Object.entries(RECORD_NOUNS)
    .filter(([type]) => groups.has(type))
    .map(([type, nouns]) => ({
      type,
      countText: formatCount(groups.get(type).length, ...nouns),
      names: groups
        .get(type)
        .map(({ record, storedRecord }) => storedRecord?.name ?? record.name)
        .filter(Boolean),
    }));
}

/** Describes a restore for the owner. `photoEntries` are the files that it would copy. */
export function summarizeRestore(comparisons, photoEntries) {
  return {
    added: summarizeOutcome(comparisons, 'added'),
    updated: summarizeOutcome(comparisons, 'updated'),
    removed: summarizeOutcome(comparisons, 'removed'),
    editedSince: summarizeOutcome(comparisons, 'editedSince'),
    deletedSince: summarizeOutcome(comparisons, 'deletedSince'),
    photoCount: new Set(photoEntries.map(({ photoId }) => photoId)).size,
  };
}

export function hasVisibleChanges({ added, updated, removed, photoCount }) {
  return added.length + updated.length + removed.length + photoCount > 0;
}
