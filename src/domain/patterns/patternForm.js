import { combineParseResults, parseName, parseNotes, parseOptionalText } from '../validation';
import { parseSizeText } from './patternSizes';

function toPhotoIds(photoId) {
  return photoId ? [photoId] : [];
}

/** `sizes` holds the chips, and `sizeText` the text that is typed but not yet added to them. */
export function createSizeValues(pattern) {
  return { sizes: pattern.sizes ?? [], sizeText: '' };
}

/** @returns {import('../validation').FormResult} */
export function parseSizeValues(values) {
  return combineParseResults({ sizes: parseSizeText(values.sizeText, values.sizes) });
}

/** `pattern` may be a partial record. Each photo field is an array of at most one id. */
export function createPatternValues(pattern) {
  return {
    name: pattern.name ?? '',
    source: pattern.source ?? '',
    ...createSizeValues(pattern),
    photoIds: toPhotoIds(pattern.photoId),
    envelopeBackPhotoIds: toPhotoIds(pattern.envelopeBackPhotoId),
    notes: pattern.notes ?? '',
  };
}

/** @returns {import('../validation').FormResult} */
export function parsePatternValues(values) {
  return combineParseResults({
    name: parseName(values.name),
    source: parseOptionalText(values.source),
    sizes: parseSizeText(values.sizeText, values.sizes),
    photoId: { value: values.photoIds[0] ?? null },
    envelopeBackPhotoId: { value: values.envelopeBackPhotoIds[0] ?? null },
    notes: parseNotes(values.notes),
  });
}
