const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Compares by code unit, which orders ISO dates and timestamps chronologically. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function compareByName(first, second) {
  return nameCollator.compare(first.name, second.name);
}

/** Oldest first. The id breaks ties, so that every device shows the same order. */
export function compareByCreation(first, second) {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}
