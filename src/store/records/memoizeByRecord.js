/** Compares arrays by element, and other values by identity. */
function isSameDependency(previous, next) {
  if (!Array.isArray(previous) || !Array.isArray(next) || previous.length !== next.length) {
    return previous === next;
  }
  // This runs for every record after each edit, so it avoids a callback per element.
  for (let index = 0; index < previous.length; index += 1) {
    if (previous[index] !== next[index] && !isSameDependency(previous[index], next[index])) {
      return false;
    }
  }
  return true;
}

/**
 * Memoizes `compute(record, ...dependencies)` with one cache entry per record. Array dependencies
 * are compared by element, so regrouping a table recomputes only the records whose group changed.
 */
export function memoizeByRecord(compute) {
  const cache = new WeakMap();
  return (record, ...dependencies) => {
    const entry = cache.get(record);
    if (entry && isSameDependency(entry.dependencies, dependencies)) {
      return entry.result;
    }
    const result = compute(record, ...dependencies);
    cache.set(record, { dependencies, result });
    return result;
  };
}
