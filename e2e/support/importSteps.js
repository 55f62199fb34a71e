const FIXTURE_DIRECTORY = 'src/domain/import/fixtures';

export function getFixturePath(fileName) {
  return `${FIXTURE_DIRECTORY}/${fileName}`;
}

/** Starts on an empty list, and ends on the preview of `file`, a path or a file payload. */
export async function previewSpreadsheet(app, file) {
  await app.pressButton('Import a spreadsheet');
  await app.chooseFiles('Choose a file', file);
}
