import { METRES_PER_YARD } from '../../units';

/** @typedef {keyof typeof UNIT_NAMES} FileUnit A unit that a spreadsheet may use. */

const UNIT_NAMES = {
  metres: ['m', 'mt', 'mtr', 'mtrs', 'metre', 'metres', 'meter', 'meters', 'meterage', 'metreage'],
  centimetres: ['cm', 'cms', 'centimetre', 'centimetres', 'centimeter', 'centimeters'],
  millimetres: ['mm', 'millimetres', 'millimeters'],
  yards: ['yd', 'yds', 'yrd', 'yrds', 'yard', 'yards', 'yardage'],
  feet: ['ft', 'foot', 'feet'],
  inches: ['in', 'ins', 'inch', 'inches', '"', '”', '“', '″', "''"],
  pieces: ['pc', 'pcs', 'piece', 'pieces'],
  gsm: ['gsm', 'g/m2', 'g/m²', 'g/sqm'],
  ounces: ['oz', 'ounce', 'ounces', 'oz/yd2', 'oz/yd²'],
};

const UNITS_BY_NAME = new Map(
  Object.entries(UNIT_NAMES).flatMap(([unit, names]) => names.map((name) => [name, unit])),
);

const COUNTED_UNIT =
  /^(each|ea|x|box(es)?|(unit|item|spool|reel|cone|skein|roll|pack|packet|card|set|pair)s?)$/;

export const UNIT_MISMATCH_ERROR = 'Its unit doesn’t go with the amount bought';

export const METRES_PER_UNIT = {
  metres: '1',
  centimetres: '0.01',
  millimetres: '0.001',
  yards: METRES_PER_YARD,
  feet: '0.3048',
  inches: '0.0254',
};

/** @returns {FileUnit | undefined} The unit of a lowercase `word` of a header. */
export function findHeaderUnit(word) {
  return UNITS_BY_NAME.get(word);
}

/** @returns {FileUnit | undefined} In a cell, anything that is counted, such as spools, is pieces. */
export function findCellUnit(text) {
  const name = text.toLowerCase().replace(/\.$/, '');
  return UNITS_BY_NAME.get(name) ?? (COUNTED_UNIT.test(name) ? 'pieces' : undefined);
}

export function isLengthUnit(unit) {
  return unit in METRES_PER_UNIT;
}
