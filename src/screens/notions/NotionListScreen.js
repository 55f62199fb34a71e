export function NotionListScreen() {
  return null;
}
