import { create as createAxios, isAxiosError } from 'axios';

import { ApiError } from './ApiError';
import { openEventSocket } from './openEventSocket';
import { parseRetryAfter, parseServerTime } from './responseHeaders';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @template Body
 * @typedef {object} ApiResponse
 * @property {number} status
 * @property {Body} data
 * @property {number | null} serverTime The `Date` header, in epoch milliseconds.
 * @property {number | null} retryAfterMs
 */

const REQUEST_TIMEOUT_MS = 60_000;

/** axios sends the whole underlying buffer of a typed array, even if the array is a view into it. */
function toArrayBuffer(bytes) {
  return bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength);
}

/** Each request resolves to an ApiResponse of any status, and rejects only if none arrives. */
export function createApiClient({ apiUrl }) {
  const httpClient = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  async function sendRequest(token, config) {
    try {
      const { status, data, headers } = await httpClient.request({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${token}` },
      });
      const serverTime = parseServerTime(headers);
      return { status, data, serverTime, retryAfterMs: parseRetryAfter(headers) };
    } catch (error) {
      throw isAxiosError(error) ? new ApiError() : error;
    }
  }

  return {
    /**
     * @param {Schemas['Record'][]} records
     * @returns {Promise<ApiResponse<Schemas['PushResponse']>>}
     */
    pushRecords: (token, records) =>
      sendRequest(token, { method: 'POST', url: '/sync/push', data: { records } }),

    /**
     * @param {string | null} cursor That of the previous page, or `null` for the first.
     * @returns {Promise<ApiResponse<Schemas['PullResponse']>>}
     */
    pullRecords: (token, cursor) =>
      sendRequest(token, { url: '/sync/pull', params: { since: cursor } }),

    /** @param {Uint8Array} bytes A JPEG. */
    uploadPhoto: (token, photoId, bytes) =>
      sendRequest(token, {
        method: 'PUT',
        url: `/media/${photoId}`,
        headers: { 'Content-Type': 'image/jpeg' },
        data: toArrayBuffer(bytes),
      }),

    /**
     * @param {'thumbnail' | 'full'} size
     * @returns {Promise<ApiResponse<Uint8Array>>}
     */
    async downloadPhoto(token, photoId, size) {
      const response = await sendRequest(token, {
        url: `/media/${photoId}`,
        params: size === 'thumbnail' ? { size } : {},
        responseType: 'arraybuffer',
      });
      return { ...response, data: new Uint8Array(response.data) };
    },

    openEventSocket: (token, listeners) => openEventSocket(apiUrl, token, listeners),
  };
}
