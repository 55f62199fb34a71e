function isSameDependency(previous, next) {
  if (previous === next) {
    return true;
  }
  return (
    Array.isArray(previous) &&
    Array.isArray(next) &&
    previous.length === next.length &&
    previous.every((element, index) => element === next[index])
  );
}

/**
 * Memoizes `compute(record, ...dependencies)` with one cache entry per record. Array dependencies
 * are compared by element, so regrouping a table recomputes only the records whose group changed.
 */
export function memoizeByRecord(compute) {
  const cache = new WeakMap();
  return (record, ...dependencies) => {
    const entry = cache.get(record);
    if (entry?.dependencies.every((value, index) => isSameDependency(value, dependencies[index]))) {
      return entry.result;
    }
    const result = compute(record, ...dependencies);
    cache.set(record, { dependencies, result });
    return result;
  };
}
