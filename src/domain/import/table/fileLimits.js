import { formatLimit } from '../../limits';

const MAX_FILE_MEGABYTES = 10;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 256;

export const FILE_SIZE_ERROR = `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`;
export const ROW_COUNT_ERROR = `This file has more than ${formatLimit(MAX_ROW_COUNT)} rows. Split it into smaller files.`;
export const COLUMN_COUNT_ERROR = `This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones you don’t need.`;
