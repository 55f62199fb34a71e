export function PatternDetailScreen() {
  return null;
}
