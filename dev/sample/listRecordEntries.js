/** Flattens `stash`, which maps each record type to its records, into `{ type, record }` entries. */
export function listRecordEntries(stash) {
  return Object.entries(stash).flatMap(([type, records]) =>
    records.map((record) => ({ type, record })),
  );
}
