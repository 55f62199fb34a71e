import { MAX_NAME_LENGTH } from '../limits';
import { compareByCreation } from '../ordering';
import { deriveRecordId, EPOCH_TIMESTAMP, getNextTimestamp, isActiveRecord } from '../records';
import { normalizeName } from '../text';

export function deriveLegacyPatternId(patternText) {
  return deriveRecordId('pattern', normalizeName(patternText));
}

function hasUnlinkedPatternText(project) {
  return !project.patternId && Boolean(project.patternText?.trim());
}

/** Text longer than `MAX_NAME_LENGTH` is truncated in `name` and kept whole in `notes`. */
function createPatternRecord(patternText) {
  const text = patternText.trim().replace(/\s+/g, ' ');
  const record = { id: deriveLegacyPatternId(text), name: text, sizes: [] };
  const characters = [...text];
  if (characters.length <= MAX_NAME_LENGTH) {
    return record;
  }
  return { ...record, name: `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`, notes: text };
}

/**
 * The write is 1 ms newer than `project`, so any edit on another device supersedes it. It clears
 * `patternText`, so that a device that migrates later cannot restore a link that the owner removed.
 */
function createLinkWrite(project, patternId) {
  return {
    type: 'project',
    record: { ...project, patternId, patternText: null },
    updatedAt: getNextTimestamp(project.updatedAt, 0),
  };
}

/**
 * Returns the RecordWrites that link each of `projects` to one pattern per distinct `patternText`.
 * They depend on no clock and no record order, so devices with equal records get equal writes.
 *
 * @param {object[]} projects The active projects.
 * @param {object[]} patterns All patterns, tombstones included. A project whose migrated pattern
 *   was deleted is left unchanged.
 */
export function listMigrationWrites(projects, patterns) {
  const patternsById = new Map(patterns.map((pattern) => [pattern.id, pattern]));
  const activePatternsByName = new Map(
    patterns
      .filter(isActiveRecord)
      .sort(compareByCreation)
      .map((pattern) => [normalizeName(pattern.name), pattern]),
  );
  const writes = [];

  for (const project of projects.filter(hasUnlinkedPatternText).sort(compareByCreation)) {
    let pattern =
      activePatternsByName.get(normalizeName(project.patternText)) ??
      patternsById.get(deriveLegacyPatternId(project.patternText));
    if (!pattern) {
      pattern = createPatternRecord(project.patternText);
      patternsById.set(pattern.id, pattern);
      writes.push({ type: 'pattern', record: pattern, updatedAt: EPOCH_TIMESTAMP });
    }
    if (isActiveRecord(pattern)) {
      writes.push(createLinkWrite(project, pattern.id));
    }
  }
  return writes;
}
