import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../../src/domain/calendarDate';
import { deriveDirectoryEntryId } from '../../src/domain/directories';
import { deriveRecordId } from '../../src/domain/records';
import { SHOP_NAMES } from './data/stockHistory';

export const HISTORY_DAY_COUNT = 730;

/** Ids are derived, so that two browsers that each seed the sample merge into one stash. */
export function deriveSampleId(type, key) {
  return deriveRecordId('sample', type, key);
}

export function deriveShopId(shopName) {
  return shopName && deriveDirectoryEntryId('shop', shopName);
}

export function getPastDate(nowMs, daysAgo) {
  return toCalendarDate(subDays(nowMs, Number(daysAgo)));
}

export function getPastTimestamp(nowMs, daysAgo) {
  return subDays(nowMs, Number(daysAgo)).toISOString();
}

/** Returns the fields that every record has. */
export function createBaseFields(type, key, timestamp) {
  return {
    id: deriveSampleId(type, key),
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
  };
}

export function buildShops(nowMs) {
  return SHOP_NAMES.map((name) => ({
    ...createBaseFields('directoryEntry', name, getPastTimestamp(nowMs, HISTORY_DAY_COUNT)),
    id: deriveShopId(name),
    type: 'shop',
    name,
  }));
}
