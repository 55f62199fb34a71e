export function NotionFormScreen() {
  return null;
}
