export function FabricListScreen() {
  return null;
}
