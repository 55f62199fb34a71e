export function createFakeSyncServices() {
  return {};
}
