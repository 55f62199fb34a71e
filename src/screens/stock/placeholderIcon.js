import { RECORD_ICONS } from '../../components/icons/recordIcons';
import { deriveDirectoryEntryId } from '../../domain/directories';

const THREAD_CATEGORY_ID = deriveDirectoryEntryId('notionCategory', 'Thread');

/** Returns the icon for a StockItem that has no photo. */
export function getPlaceholderIcon({ kind, unit, record }) {
  if (record.categoryId === THREAD_CATEGORY_ID) {
    return 'spool';
  }
  return kind === 'notion' && unit === 'metres' ? 'tape-measure' : RECORD_ICONS[kind];
}
