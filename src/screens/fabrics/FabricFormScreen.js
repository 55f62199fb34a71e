export function FabricFormScreen() {
  return null;
}
