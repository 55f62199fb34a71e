const fs = require('node:fs');
const path = require('node:path');

const { REPOSITORY_ROOT, runExpo } = require('./runExpo');

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/ios-bundle');
// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

const readOutputJson = (filePath) =>
  JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));

let sourcePaths;

beforeAll(async () => {
  await runExpo([
    'export',
    '--platform=ios',
    '--source-maps',
    '--dump-assetmap',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const { bundle } = readOutputJson('metadata.json').fileMetadata.ios;
  sourcePaths = readOutputJson(`${bundle}.map`).sources;
});

test('holds the app and the device services', () => {
  expect(sourcePaths).toContain('/src/App.js');
  expect(sourcePaths).toContain('/src/services/createDeviceServices.js');
});

test.each([
  ['dev/, e2e/ or bench/', /^\/(dev|e2e|bench)\//],
  ['a test', /\.test\.js$/],
  ['a browser package', /\/node_modules\/(react-native-web|react-dom|idb-keyval)\//],
])('holds nothing from %s', (description, pathPattern) => {
  expect(sourcePaths.filter((sourcePath) => pathPattern.test(sourcePath))).toEqual([]);
});

test('ships only the fonts in use', () => {
  const assets = Object.values(readOutputJson('assetmap.json'));

  const fontNames = assets
    .filter(({ type }) => ['ttf', 'otf'].includes(type))
    .map(({ name }) => name);

  expect(fontNames.sort()).toEqual(['Gelasio_600SemiBold', 'MaterialCommunityIcons']);
});
