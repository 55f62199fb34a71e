import { normalizeName } from './text';

/** @typedef {{ fibre: string, percent: number }[]} Composition Fibre names are lowercase. */

export const COMMON_FIBRES = [
  'cotton',
  'linen',
  'viscose',
  'wool',
  'polyester',
  'elastane',
  'silk',
  'lyocell',
  'nylon',
  'modal',
  'acrylic',
  'cupro',
  'rayon',
  'bamboo',
  'hemp',
  'acetate',
  'cashmere',
];

const PERCENTAGE = /(\d+(?:\.\d+|,\d+(?=\s*%))?)\s*%?/;
const PUNCTUATION = /[,;/|+&:()·•.\n]|(?:^|\s)(?:and|[-–—])(?=\s|$)/gi;

/**
 * Parses label text in which each percentage precedes, or each follows, its fibre.
 *
 * @returns {Composition | null} The rows as written; `parseCompositionRows` validates them.
 */
export function parseComposition(text) {
  // Splitting on a capturing group alternates between surrounding text and percentages.
  const parts = text.split(PERCENTAGE);
  const names = parts
    .filter((part, index) => index % 2 === 0)
    .map((part) => normalizeName(part.replace(PUNCTUATION, ' ')));
  const percents = parts
    .filter((part, index) => index % 2 === 1)
    .map((part) => Number(part.replace(',', '.')));
  const fibres = names.filter(Boolean);
  const isConsistentOrder = names[0] === '' || names.at(-1) === '';

  if (percents.length === 0 || fibres.length !== percents.length || !isConsistentOrder) {
    return null;
  }
  return fibres.map((fibre, index) => ({ fibre, percent: percents[index] }));
}

export function formatFibreShare({ fibre, percent }) {
  return `${percent}% ${fibre}`;
}
