import { compareByName } from './ordering';
import { normalizeName } from './text';

const LETTER_SIZE = /^(?:(\d)x|(x*))([sl])$/;
const SIZE_ALIASES = new Map([
  ['small', 's'],
  ['medium', 'm'],
  ['large', 'l'],
]);
const SIZE_GROUPS = { numeric: 0, letter: 1, other: 2 };

export function normalizeSize(text) {
  return normalizeName(text).replace(/^(size(\s*:\s*|\s+|(?=\d)))+/, '');
}

/** Returns the distance from `m` (`xs` is −2, `2xl` is 3), or `null` for any other size. */
function getLetterRank(size) {
  const [firstSize] = size.split(/\s*[/–-]/);
  const letters = SIZE_ALIASES.get(firstSize) ?? firstSize;
  if (letters === 'm') {
    return 0;
  }
  const match = LETTER_SIZE.exec(letters);
  if (!match) {
    return null;
  }
  const [, multiplier, prefix, baseLetter] = match;
  const distance = 1 + (multiplier ? Number(multiplier) : prefix.length);
  return baseLetter === 's' ? -distance : distance;
}

function getSortKey(size) {
  const letterRank = getLetterRank(size);
  if (letterRank !== null) {
    return { name: size, group: SIZE_GROUPS.letter, rank: letterRank };
  }
  const leadingNumber = Number.parseFloat(size);
  return Number.isNaN(leadingNumber)
    ? { name: size, group: SIZE_GROUPS.other, rank: 0 }
    : { name: size, group: SIZE_GROUPS.numeric, rank: leadingNumber };
}

/** Sorts normalized `sizes`: numbers ascending, then letter sizes from smallest, then the rest. */
export function sortSizes(sizes) {
  return sizes
    .map(getSortKey)
    .sort(
      (first, second) =>
        first.group - second.group || first.rank - second.rank || compareByName(first, second),
    )
    .map(({ name }) => name);
}

/** Formats a normalized `size` for display: `xl` becomes `XL`. */
export function formatSize(size) {
  return size.replace(/(^|[\s/–-])((?:\dx|x*)[sl]|m)(?=$|[\s/–-])/g, (text) => text.toUpperCase());
}
