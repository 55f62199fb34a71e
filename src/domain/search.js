const NON_ASCII = /[^ -~]/;
// Accents of Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic.
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
// Characters that Unicode decomposition leaves unchanged.
const CHARACTER_REPLACEMENTS = {
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '‐': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

/** Folds case, accents, typographic punctuation and whitespace. */
export function normalizeSearchText(text) {
  const lowercaseText = text.trim().replace(/\s+/g, ' ').toLowerCase();
  if (!NON_ASCII.test(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .replace(REPLACED_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character]);
}

export function splitSearchWords(query) {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Both `searchText` and `words` must already be normalized. */
export function containsAllWords(searchText, words) {
  return words.every((word) => searchText.includes(word));
}
