import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { IMPORT_KINDS } from '../../src/domain/import/columns/importFields';
import { QUESTIONS } from '../../src/domain/import/questions';
import { createImportReport } from './createImportReport';

const QUESTION_KEYS_BY_FLAG = {
  'date-order': 'dateOrder',
  'decimal-separator': 'decimalSeparator',
  'foreign-prices': 'foreignPrices',
  'length-unit': 'lengthUnit',
  'price-basis': 'priceBasis',
  'width-unit': 'widthUnit',
  'year-position': 'yearPosition',
};
const QUESTION_FLAGS = Object.entries(QUESTION_KEYS_BY_FLAG);
const FLAG_CHOICES = [
  ['kind', IMPORT_KINDS],
  ...QUESTION_FLAGS.map(([flag, key]) => [flag, QUESTIONS[key].options.map(({ value }) => value)]),
];
const USAGE = [
  'Usage: npm run -s import:preview -- FILE [options]',
  ...FLAG_CHOICES.map(([flag, choices]) => `  --${flag} ${choices.join('|')}`),
  '  --currency CODE (default: the first currency in FILE)',
].join('\n');

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      ...Object.fromEntries(FLAG_CHOICES.map(([flag]) => [flag, { type: 'string' }])),
      currency: { type: 'string' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(`Expected 1 FILE argument, received ${positionals.length}`);
  }
  for (const [flag, choices] of FLAG_CHOICES) {
    if (flag in values && !choices.includes(values[flag])) {
      throw new Error(`Invalid value "${values[flag]}" for --${flag}`);
    }
  }
  return {
    // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
    bytes: readFileSync(resolve(process.env.INIT_CWD ?? '.', positionals[0])),
    options: {
      kind: values.kind,
      currency: values.currency?.toUpperCase(),
      answers: Object.fromEntries(QUESTION_FLAGS.map(([flag, key]) => [key, values[flag]])),
    },
  };
}

function parseCommandLineOrExit() {
  try {
    return parseCommandLine();
  } catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exit(2);
  }
}

const { bytes, options } = parseCommandLineOrExit();
console.log(JSON.stringify(createImportReport(bytes, options), null, 2));
