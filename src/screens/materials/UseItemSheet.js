export function UseItemSheet() {
  return null;
}
