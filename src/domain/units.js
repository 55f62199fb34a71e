/**
 * @typedef {'metres' | 'pieces'} StoredUnit The unit of a stored quantity or unit price.
 * @typedef {'metres' | 'yards' | 'pieces'} DisplayUnit The unit that the owner reads and types.
 */

export const METRES_PER_YARD = '0.9144';
export const CENTIMETRES_PER_INCH = '2.54';

export const UNIT_SYMBOLS = { metres: 'm', yards: 'yd', pieces: 'pcs' };
export const UNIT_SINGULAR_NAMES = { metres: 'metre', yards: 'yard', pieces: 'piece' };
export const WIDTH_SYMBOLS = { metres: 'cm', yards: 'in' };

/**
 * @param {StoredUnit} storedUnit
 * @param {'metres' | 'yards'} lengthUnit The Lengths setting.
 * @returns {DisplayUnit}
 */
export function getDisplayUnit(storedUnit, lengthUnit) {
  return storedUnit === 'pieces' ? 'pieces' : lengthUnit;
}
