const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DECIMAL_PATTERN = /^-?\d{1,20}(\.\d{1,20})?$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isString(value) {
  return typeof value === 'string';
}

export function isBoolean(value) {
  return typeof value === 'boolean';
}

export function isUuid(value) {
  return isString(value) && UUID_PATTERN.test(value);
}

export function isSignedDecimal(value) {
  return isString(value) && DECIMAL_PATTERN.test(value);
}

export function isDecimal(value) {
  return isSignedDecimal(value) && !value.startsWith('-');
}

export function isTimestamp(value) {
  // The round trip refuses a day that Date would roll over, such as 31 February.
  return isString(value) && TIMESTAMP_PATTERN.test(value) && new Date(value).toJSON() === value;
}

export function isCalendarDate(value) {
  return isString(value) && isTimestamp(`${value}T00:00:00.000Z`);
}

export function isArrayOf(isElement) {
  return (value) => Array.isArray(value) && value.every(isElement);
}

export function isOneOf(allowedValues) {
  return (value) => allowedValues.includes(value);
}
