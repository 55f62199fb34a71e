/** Returns the `Date` header in epoch milliseconds, or `null` if it is absent or invalid. */
export function parseServerTime(headers) {
  return Date.parse(headers.date) || null;
}

/** Returns the `Retry-After` header, which is seconds or an HTTP date, in milliseconds, or `null`. */
export function parseRetryAfter(headers) {
  const value = headers['retry-after'];
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers.date);
  return delayMs > 0 ? delayMs : null;
}
