export function PatternFormScreen() {
  return null;
}
