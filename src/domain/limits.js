export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 20;
export const MAX_FIBRE_COUNT = 20;
export const MAX_SIZE_COUNT = 100;
export const MAX_PLANNED_PROJECT_COUNT = 750;
export const MAX_QUANTITY = 1_000_000;
export const MAX_PRICE = 1_000_000_000;
export const MAX_WIDTH_CM = 1000;
export const MAX_WEIGHT_GSM = 5000;
export const MAX_STRETCH_PERCENT = 500;

export function formatLimit(limit) {
  return limit.toLocaleString('en-GB');
}
