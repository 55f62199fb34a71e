export function MaterialUseSheet() {
  return null;
}
