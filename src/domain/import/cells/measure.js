import { findCellUnit } from './unitNames';

const NUMBER_AND_SUFFIX = /^([-−–]?[\d\s.,/⁄’¼-¾⅐-⅞-]*(?:e[+-]\d+)?)(.*)$/is;

/**
 * Splits `2 3/4 yds` into `{ numberText: '2 3/4', unit: 'yards' }`. Without a known unit,
 * `numberText` is the whole text.
 */
export function splitMeasure(text) {
  const [, numberText, suffix] = NUMBER_AND_SUFFIX.exec(text);
  const unit = suffix ? findCellUnit(suffix) : undefined;
  return { numberText: unit ? numberText.trim() : text, unit };
}
