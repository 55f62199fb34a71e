import { createAction } from '@reduxjs/toolkit';

/** @typedef {{ type: string, record: object }} RecordEntry */

/** Payload: `{ entries: RecordEntry[] }`. Stores whole records and adds them to `pendingIds`. */
export const recordsSaved = createAction('records/saved');

/**
 * Payload: `{ entries: RecordEntry[], cursor }`. Stores whole records, removes them from
 * `pendingIds` and saves the cursor of their page.
 */
export const recordsPulled = createAction('records/pulled');

/** Removes the current owner's records from this device, before it switches to another owner. */
export const recordsCleared = createAction('records/cleared');
