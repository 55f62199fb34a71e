export function ProjectDetailScreen() {
  return null;
}
