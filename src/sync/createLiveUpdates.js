import { calculateBackoffDelay } from './backoff';

// The server checks the token after the socket opens, so opening alone is not a success.
const STABLE_CONNECTION_MS = 30_000;

/** Keeps the event socket open, and calls `onChange` whenever the server may hold a change. */
export function createLiveUpdates(clock, onChange) {
  let connectedOwnerId = null;
  let closeSocket = null;
  let reconnectTimer;
  let failureCount = 0;

  function openSocket(session) {
    const startTime = clock.getTime();
    closeSocket = session.openEventSocket({
      // No message announces a change that was made while the socket was closed.
      onOpen: onChange,
      onChange,
      onClose() {
        const wasStable = clock.getTime() - startTime >= STABLE_CONNECTION_MS;
        failureCount = wasStable ? 1 : failureCount + 1;
        closeSocket = null;
        reconnectTimer = setTimeout(() => openSocket(session), calculateBackoffDelay(failureCount));
      },
    });
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    closeSocket?.();
    closeSocket = null;
    connectedOwnerId = null;
    failureCount = 0;
  }

  /** Does nothing if the socket of the session's owner is open or waiting to reconnect. */
  function connect(session) {
    if (session.isActive() && session.ownerId !== connectedOwnerId) {
      disconnect();
      openSocket(session);
      connectedOwnerId = session.ownerId;
    }
  }

  return { connect, disconnect };
}
