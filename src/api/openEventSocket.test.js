import { openEventSocket } from './openEventSocket';

function openMockSocket(apiUrl = 'https://sync.example.com') {
  const socket = { send: jest.fn(), close: () => socket.onclose?.() };
  globalThis.WebSocket = jest.fn(() => socket);
  const listeners = { onOpen: jest.fn(), onChange: jest.fn(), onClose: jest.fn() };
  const closeSocket = openEventSocket(apiUrl, 'token', listeners);
  return { socket, closeSocket, ...listeners };
}

test.each([
  ['https://sync.example.com', 'wss://sync.example.com/sync/events'],
  ['https://example.com/pintuck/', 'wss://example.com/pintuck/sync/events'],
  ['http://localhost:8000', 'ws://localhost:8000/sync/events'],
])('for apiUrl %s connects to %s', (apiUrl, expectedUrl) => {
  openMockSocket(apiUrl);

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});

test('sends the token as its first message', () => {
  const { socket } = openMockSocket();

  socket.onopen();

  expect(socket.send.mock.calls).toEqual([['{"token":"token"}']]);
});

test.each([
  ['{"type":"changed"}', 1],
  ['{"type":"unknown"}', 0],
  ['null', 0],
  ['not JSON', 0],
])('for the message %s calls onChange %i times', (data, expectedCount) => {
  const { socket, onChange } = openMockSocket();

  socket.onmessage({ data });

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

test('does not call onClose when the caller closes the socket', () => {
  const { closeSocket, onClose } = openMockSocket();

  closeSocket();

  expect(onClose).not.toHaveBeenCalled();
});
