import { DeviceEventEmitter, NativeModules } from 'react-native';

const API_URL = 'https://sync.example.com';
const PHOTO_ID = '0b9c7f0e-5a54-4f6e-9a39-6f1f3f1d2c11';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x80);
const JPEG_BASE64 = Buffer.from(JPEG_BYTES).toString('base64');
const REQUEST_ID = 1;

// axios detects XMLHttpRequest when it loads. This is React Native's own, on a mocked native module.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createApiClient } = jest.requireActual('./createApiClient');

const api = createApiClient({ apiUrl: API_URL });
const { sendRequest } = NativeModules.Networking;

function mockNativeResponse({ status = 200, headers = {}, body = '', error = null }) {
  sendRequest.mockImplementation((request, onRequestId) => {
    onRequestId(REQUEST_ID);
    if (!error) {
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [
        REQUEST_ID,
        status,
        headers,
        request.url,
      ]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
    }
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, error, false]);
  });
}

function getNativeRequest() {
  return sendRequest.mock.lastCall[0];
}

test('pushes records as JSON with the bearer token', async () => {
  mockNativeResponse({ body: '{"rejectedRecords":[]}' });

  const { data } = await api.pushRecords('token', [{ id: 'id' }]);

  expect(data).toEqual({ rejectedRecords: [] });
  expect(getNativeRequest()).toMatchObject({
    method: 'POST',
    url: `${API_URL}/sync/push`,
    headers: { authorization: 'Bearer token', 'content-type': 'application/json' },
    data: { string: '{"records":[{"id":"id"}]}' },
  });
});

test.each([null, '2026-06-15T12:00:00.000001+00:00'])(
  'sends the cursor %s intact',
  async (cursor) => {
    mockNativeResponse({ body: '{}' });

    await api.pullRecords('token', cursor);

    expect(new URL(getNativeRequest().url).searchParams.get('since')).toBe(cursor);
  },
);

test('uploads only the bytes of a view into a larger buffer', async () => {
  mockNativeResponse({ status: 204 });

  await api.uploadPhoto('token', PHOTO_ID, Uint8Array.of(1, ...JPEG_BYTES, 2).subarray(1, -1));

  expect(getNativeRequest()).toMatchObject({
    method: 'PUT',
    headers: { 'content-type': 'image/jpeg' },
    data: { base64: JPEG_BASE64 },
  });
});

test.each([
  ['thumbnail', '?size=thumbnail'],
  ['full', ''],
])('downloads the bytes of size %s', async (size, expectedQuery) => {
  mockNativeResponse({ body: JPEG_BASE64 });

  const { data } = await api.downloadPhoto('token', PHOTO_ID, size);

  expect(data).toEqual(JPEG_BYTES);
  expect(getNativeRequest().url).toBe(`${API_URL}/media/${PHOTO_ID}${expectedQuery}`);
});

test('resolves an error status together with its Date and Retry-After headers', async () => {
  const headers = { Date: 'Mon, 15 Jun 2026 12:00:00 GMT', 'Retry-After': '7' };
  mockNativeResponse({ status: 429, headers });

  const response = await api.pullRecords('token', null);

  expect(response).toMatchObject({
    status: 429,
    serverTime: Date.UTC(2026, 5, 15, 12),
    retryAfterMs: 7000,
  });
});

test('rejects as unreachable when no response arrives', async () => {
  mockNativeResponse({ error: 'The Internet connection appears to be offline.' });

  await expect(api.pullRecords('token', null)).rejects.toMatchObject({ kind: 'unreachable' });
});
