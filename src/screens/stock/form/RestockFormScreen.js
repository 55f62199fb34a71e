export function RestockFormScreen() {
  return null;
}
