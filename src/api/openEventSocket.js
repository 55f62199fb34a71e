function parseMessageType(text) {
  try {
    return JSON.parse(text).type;
  } catch {
    return null;
  }
}

/**
 * Connects to `/sync/events` and authenticates with `token`. `onClose` also reports a failed
 * connection. Returns a function that closes the socket, after which no listener is called.
 */
export function openEventSocket(apiUrl, token, { onOpen, onChange, onClose }) {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`);
  socket.onopen = () => {
    socket.send(JSON.stringify({ token }));
    onOpen();
  };
  socket.onmessage = (event) => {
    if (parseMessageType(event.data) === 'changed') {
      onChange();
    }
  };
  // Every error event is followed by a close event.
  socket.onerror = () => {};
  socket.onclose = () => onClose();

  return function closeSocket() {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
