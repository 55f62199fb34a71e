const KINDS_BY_STATUS = {
  400: 'invalid',
  401: 'unauthorized',
  403: 'overQuota',
  404: 'notFound',
  409: 'unknownCursor',
  413: 'tooLarge',
  429: 'throttled',
};

/** A failed request. Without a `response`, `kind` is `unreachable`. It holds no token or body. */
export class ApiError extends Error {
  /** @param {import('./createApiClient').ApiResponse} [response] */
  constructor(response) {
    super(response ? `Request failed with status ${response.status}` : 'Request got no response');
    this.name = 'ApiError';
    this.kind = response ? (KINDS_BY_STATUS[response.status] ?? 'server') : 'unreachable';
    this.retryAfterMs = response?.retryAfterMs ?? null;
  }
}
