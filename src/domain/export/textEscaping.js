// Text that a spreadsheet would evaluate or convert. Leading apostrophes are part of the pattern,
// so that text which looks escaped already is escaped again and the escape stays reversible.
const FORMULA = /^'*[=+\-@]/;
// Leading zeros, a barcode that would be shown as an exponent, an exponent, and a date.
const CONVERTIBLE_DIGITS = /^'*(0\d+|\d{12,}|\d+e\d+|\d{1,4}([-/]\d{1,4}){1,2})$/i;

function needsEscape(text) {
  return FORMULA.test(text) || CONVERTIBLE_DIGITS.test(text);
}

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as it is. */
export function escapeCellText(text) {
  return needsEscape(text) ? `'${text}` : text;
}

export function unescapeCellText(text) {
  return text.startsWith("'") && needsEscape(text) ? text.slice(1) : text;
}
