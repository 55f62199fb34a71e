import { subDays } from 'date-fns/subDays';

import {
  formatCalendarDate,
  getYear,
  toCalendarDate,
  toLocalDate,
} from '../../domain/calendarDate';
import { formatCount } from '../../domain/text';

function formatDay(calendarDate, today) {
  if (calendarDate === today) {
    return 'today';
  }
  if (calendarDate === toCalendarDate(subDays(toLocalDate(today), 1))) {
    return 'yesterday';
  }
  return `on ${formatCalendarDate(calendarDate, getYear(today))}`;
}

export function formatLastSync(lastSyncAt, today, languageTag) {
  if (lastSyncAt === null) {
    return 'Not synced yet';
  }
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const day = formatDay(toCalendarDate(lastSyncAt), today);
  return `Last synced ${day} at ${timeFormat.format(new Date(lastSyncAt))}`;
}

/** Returns `2 changes and 1 photo waiting`, or `null` if both counts are 0. */
export function formatWaitingCounts(editCount, photoCount) {
  const parts = [
    editCount > 0 && formatCount(editCount, 'change'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  return parts.length > 0 ? `${parts.join(' and ')} waiting` : null;
}

/** Formats a result of `selectFirstSyncProgress`. */
export function formatFirstSyncProgress({ recordCount, photoCount, totalPhotoCount }) {
  if (totalPhotoCount) {
    return `${photoCount} of ${formatCount(totalPhotoCount, 'photo')}`;
  }
  return recordCount > 0 ? `${formatCount(recordCount, 'item')} so far` : 'Connecting…';
}
