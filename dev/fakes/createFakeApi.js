import { ApiError } from '../../src/api/ApiError';

/**
 * @typedef {object} Fault
 * @property {string} [operation] The API client method that it affects. Default: all.
 * @property {number} [count] The number of requests that it affects. Default: until `clearFaults`.
 * @property {number} [status] Answered in place of the backend.
 * @property {number} [retryAfterMs]
 * @property {number} [requestDelayMs] Before the backend handles the request.
 * @property {number} [responseDelayMs] After the backend has handled it.
 * @property {boolean} [dropsRequest]
 * @property {boolean} [dropsResponse]
 */

async function waitForDelay(delayMs) {
  if (delayMs) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

/** One device's API client for a fake `backend`. `requests` logs `{ operation, parameters }`. */
export function createFakeApi({ backend, network }) {
  const requests = [];
  const openSockets = new Set();
  let faults = [];

  function takeFault(operation) {
    const fault = faults.find(
      (candidate) => candidate.count > 0 && (candidate.operation ?? operation) === operation,
    );
    if (fault) {
      fault.count -= 1;
    }
    return fault ?? {};
  }

  function createMethod(operation) {
    return async (token, ...parameters) => {
      requests.push({ operation, parameters });
      const fault = takeFault(operation);
      if (fault.dropsRequest || !(await network.isOnline())) {
        throw new ApiError();
      }
      await waitForDelay(fault.requestDelayMs);
      const { status, data } = fault.status
        ? fault
        : backend.handleRequest(operation, token, ...parameters);
      // The Date header has whole seconds.
      const serverTime = Math.floor(Date.now() / 1000) * 1000;
      await waitForDelay(fault.responseDelayMs);
      if (fault.dropsResponse) {
        throw new ApiError();
      }
      return { status, data, serverTime, retryAfterMs: fault.retryAfterMs ?? null };
    };
  }

  function closeSocket(socket) {
    socket.unsubscribe?.();
    openSockets.delete(socket);
  }

  function dropSocket(socket) {
    closeSocket(socket);
    socket.onClose();
  }

  async function connectSocket(socket, token) {
    const { status, dropsRequest } = takeFault('openEventSocket');
    const isReachable = (await network.isOnline()) && !status && !dropsRequest;
    if (!openSockets.has(socket)) {
      return;
    }
    if (isReachable) {
      socket.unsubscribe = backend.subscribe(token, socket.onChange);
      socket.onOpen();
    }
    if (!socket.unsubscribe) {
      dropSocket(socket);
    }
  }

  return {
    pushRecords: createMethod('pushRecords'),
    pullRecords: createMethod('pullRecords'),
    uploadPhoto: createMethod('uploadPhoto'),
    downloadPhoto: createMethod('downloadPhoto'),
    openEventSocket(token, listeners) {
      requests.push({ operation: 'openEventSocket', parameters: [] });
      const socket = { ...listeners };
      openSockets.add(socket);
      connectSocket(socket, token);
      return () => closeSocket(socket);
    },

    requests,
    /** @param {Fault} fault */
    addFault: (fault) => faults.push({ count: Infinity, ...fault }),
    clearFaults() {
      faults = [];
    },
    dropSockets: () => [...openSockets].forEach(dropSocket),
  };
}
