export function PatternListScreen() {
  return null;
}
