/** Parses `|`-separated `text` into one object per row, keyed by its header. A blank cell is null. */
export function parseTable(text) {
  const [columnNames, ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));
  return rows.map((cells) =>
    Object.fromEntries(columnNames.map((columnName, index) => [columnName, cells[index] || null])),
  );
}
