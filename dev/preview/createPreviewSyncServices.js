export function createPreviewSyncServices() {
  return {};
}
