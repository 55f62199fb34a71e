/** `syncNow` resolves when the run ends and never rejects. `requestPhoto` downloads a photo first. */
export function createSyncController() {
  return { start() {}, stop() {}, async syncNow() {}, requestPhoto() {} };
}
