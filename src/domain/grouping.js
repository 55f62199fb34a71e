/** Returns a Map from each value of `fieldName` to the `records` that have it. */
export function groupByField(records, fieldName) {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record[fieldName]);
    if (group) {
      group.push(record);
    } else {
      groups.set(record[fieldName], [record]);
    }
  }
  return groups;
}
