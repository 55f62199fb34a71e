import { formatSize, sortSizes } from '../sizes';

/** `pattern` is `undefined` for a project without one, whose size is then plain text. */
function isSizeMissingFromPattern(size, pattern) {
  return Boolean(size && pattern) && !(pattern.sizes ?? []).includes(size);
}

/** Returns `XL`, or `XL (not in pattern)`. */
export function formatProjectSize(size, pattern) {
  return `${formatSize(size)}${isSizeMissingFromPattern(size, pattern) ? ' (not in pattern)' : ''}`;
}

/** Lists the sizes of `pattern`. A project also keeps `savedSize` until its pattern is changed. */
export function listAllowedSizes(pattern, { savedPattern, savedSize }) {
  const sizes = new Set(pattern?.sizes);
  if (savedSize && pattern?.id === savedPattern?.id) {
    sizes.add(savedSize);
  }
  return sortSizes([...sizes]);
}
