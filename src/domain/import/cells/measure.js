import { findCellUnit } from './unitNames';

const NUMBER_AND_SUFFIX = /^([-−–]?[\d\s.,/⁄’¼-¾⅐-⅞-]*(?:e[+-]\d+)?)(.*)$/is;
const FULLWIDTH_ASCII = /[！-～]+/g;

/** Converts the digits and letters of East Asian keyboards. NFKC of all text would corrupt `1½`. */
export function normalizeFullwidthText(text) {
  return text.replace(FULLWIDTH_ASCII, (characters) => characters.normalize('NFKC'));
}

/**
 * Splits `2 3/4 yds` into `{ numberText: '2 3/4', unit: 'yards' }`. Without a known unit,
 * `numberText` is the whole text.
 */
export function splitMeasure(cellText) {
  const text = normalizeFullwidthText(cellText);
  const [, numberText, suffix] = NUMBER_AND_SUFFIX.exec(text);
  const unit = suffix ? findCellUnit(suffix) : undefined;
  return { numberText: unit ? numberText.trim() : text, unit };
}
