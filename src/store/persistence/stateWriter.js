export const WRITE_RETRY_DELAY_MS = 3000;

/**
 * Returns the storage engine that redux-persist writes to. It runs one write at a time, writes
 * only the newest state, and retries a failure, which redux-persist itself would drop.
 *
 * @param {(error: Error | null) => void} onWriteSettled Called after each attempt.
 */
export function createStateWriter(storage, onWriteSettled) {
  let pendingWrite = null;
  let writeQueue = Promise.resolve();
  let retryTimer;

  async function writePendingState() {
    if (!pendingWrite) {
      return;
    }
    const write = pendingWrite;
    pendingWrite = null;
    clearTimeout(retryTimer);
    try {
      await storage.setItem(write.key, JSON.stringify(write.state));
      onWriteSettled(null);
    } catch (error) {
      pendingWrite ??= write;
      retryTimer = setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
      onWriteSettled(error);
    }
  }

  function flushWrites() {
    writeQueue = writeQueue.then(writePendingState);
    return writeQueue;
  }

  function setItem(key, state) {
    // redux-persist mutates `state` one slice at a time; the copy keeps the slices consistent.
    pendingWrite = { key, state: { ...state } };
    return flushWrites();
  }

  return { setItem, flushWrites };
}
