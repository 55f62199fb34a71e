import { MAX_TEXT_LENGTH } from '../../limits';
import { findCurrencySign } from '../cells/currencySigns';
import { findHeaderUnit } from '../cells/unitNames';

/**
 * @typedef {object} ParsedHeader
 * @property {string} baseName Lowercase words without unit and currency: `Price (€/m)` has `price per`.
 * @property {import('../cells/unitNames').FileUnit} [unit]
 * @property {string} [currencySign]
 */

const WORD = /\b[a-z]{1,2}\$|[\p{L}\p{N}]+|\p{Sc}/gu;
// The export names the currency in this way, and it may be any ISO 4217 code.
const PRICE_CURRENCY_CODE = /^(?:Price per|Total|Remaining) [a-z]+ \(([A-Z]{3})\)$/;

function splitWords(header) {
  const text = header
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/["”″]\)?$/, ' inches')
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\by(es)?\/no?\b/, '')
    .replace('g/m2', 'gsm')
    .replace('oz/yd2', 'oz')
    .replace('/', ' per ')
    .replace('#', ' number ');
  return text.match(WORD) ?? [];
}

/** "Width (cm/in)" leaves the unit open, but "Yardage (m)" is in metres. */
function chooseUnit(words, units) {
  const statedUnits = new Set(units.filter((unit, index) => unit && words[index] !== 'yardage'));
  return statedUnits.size > 1 ? undefined : ([...statedUnits][0] ?? units.find(Boolean));
}

/** @returns {ParsedHeader} */
export function parseHeader(header) {
  const words = splitWords(header);
  const currencySign =
    words.map(findCurrencySign).find(Boolean) ?? PRICE_CURRENCY_CODE.exec(header)?.[1];
  // "in" is a unit in "Width (in)", but not in "In stock" or "Length in metres".
  const units = words.map((word, index) =>
    word === 'in' && index < words.length - 1 ? undefined : findHeaderUnit(word),
  );
  const baseName = words
    .filter((word, index) => !units[index] && word.toUpperCase() !== currencySign)
    .join(' ')
    .replace(/ in$/, '');
  return { baseName, unit: chooseUnit(words, units), currencySign };
}
