export function ProjectFormScreen() {
  return null;
}
