import { compareByName } from './ordering';
import { formatCount, normalizeName } from './text';

const SIZE_WORD_PREFIX = /^(size(\s*:\s*|\s+|(?=\d)|$))+/;
const LETTER_SIZE = /^(?:(\d)x|(x*))([sl])$/;
const SIZE_ALIASES = new Map([
  ['small', 's'],
  ['medium', 'm'],
  ['large', 'l'],
]);
const SIZE_GROUPS = { numeric: 0, letter: 1, other: 2 };

/** Trims, lowercases, collapses spaces and drops a leading word `size`. The result may be empty. */
export function normalizeSize(text) {
  return normalizeName(text).replace(SIZE_WORD_PREFIX, '');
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

/** Summarizes non-empty `sizes` as `Sizes 6–24`, or as a count when they share no scale. */
export function formatSizeRange(sizes) {
  const hasOneScale =
    sizes.every((size) => Number.isFinite(Number(size))) ||
    sizes.every((size) => size === 'm' || LETTER_SIZE.test(size));
  if (!hasOneScale) {
    return formatCount(sizes.length, 'size');
  }
  const labels = sortSizes(sizes).map(formatSize);
  return labels.length === 1 ? `Size ${labels[0]}` : `Sizes ${labels[0]}–${labels.at(-1)}`;
}
