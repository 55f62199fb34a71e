import { createAction } from '@reduxjs/toolkit';

/** Payload: `{ ownerId, mergedOwnerIds, pendingIds }`. Clears the cursor. Use `resetSync`. */
export const syncReset = createAction('sync/reset');

/** Payload: the ISO timestamp at which a run ended without an error. */
export const syncSucceeded = createAction('sync/succeeded');

/** Payload: server time minus device time, in milliseconds. */
export const serverClockOffsetChanged = createAction('sync/serverClockOffsetChanged');
