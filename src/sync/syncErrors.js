import { ApiError } from '../api/ApiError';

/** Thrown in place of a response that must not reach the store. */
export class StaleSessionError extends Error {
  constructor() {
    super('Sync was stopped or reset after the session was created');
    this.name = 'StaleSessionError';
  }
}

/** False for the failures that sync meets in normal use, which need no crash report. */
export function isUnexpectedError(error) {
  return !(error instanceof ApiError || error instanceof StaleSessionError);
}
