import { findCurrencySignOrCode } from './currencySigns';
import { normalizeFullwidthText } from './measure';
import { findCellUnit } from './unitNames';

const UNIT_SUFFIX = /(?:\/|\b(?:per|a) ) ?([a-z]+)\.?$|\b(each|ea)\.?$/i;
// `12,-` is a whole price in much of Europe.
const SIGN_AND_NUMBER = /^([a-z]+\.\s?|[^\d.,]*)([.,]?\d(?:.*\d)?)(?:[.,][-–])?(\D*)$/i;

/** Splits `$12.99/yd` into `{ numberText, currencySign, unit }`. Returns `null` for other text. */
export function splitPrice(cellText) {
  const text = normalizeFullwidthText(cellText);
  const unitMatch = UNIT_SUFFIX.exec(text);
  const unit = unitMatch ? findCellUnit(unitMatch[1] ?? unitMatch[2]) : undefined;
  const match = SIGN_AND_NUMBER.exec(unit ? text.slice(0, unitMatch.index) : text);
  if (!match) {
    return null;
  }
  const [, prefix, numberText, suffix] = match;
  const signText = `${prefix}${suffix}`.trim();
  const currencySign = signText ? findCurrencySignOrCode(signText) : undefined;
  return signText && !currencySign ? null : { numberText, currencySign, unit };
}
