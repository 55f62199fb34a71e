import { createBaseFields, getPastTimestamp, HISTORY_DAY_COUNT } from '../sampleRecord';
import { NOTES } from './vocabulary';

/**
 * @typedef {object} GeneratorContext
 * @property {ReturnType<import('../createRandom').createRandom>} random
 * @property {number} seed
 * @property {number} nowMs
 * @property {object[]} shops
 */

/** Returns an ISO timestamp between `earliestTimestamp` and `nowMs`. */
export function generateTimestamp({ random, nowMs }, earliestTimestamp) {
  return new Date(random.getInteger(Date.parse(earliestTimestamp), nowMs)).toISOString();
}

export function generateBaseFields(
  context,
  type,
  index,
  earliestTimestamp = getPastTimestamp(context.nowMs, HISTORY_DAY_COUNT),
) {
  return createBaseFields(
    type,
    [context.seed, index],
    generateTimestamp(context, earliestTimestamp),
  );
}

/** A step is one piece, or 0.1 m. */
export function generateQuantity({ random }, unit, minStepCount, maxStepCount) {
  const stepCount = random.getInteger(minStepCount, maxStepCount);
  return String(unit === 'pieces' ? stepCount : stepCount / 10);
}

export function generateUnitPrice({ random }, kind) {
  const cents = kind === 'fabric' ? random.getInteger(300, 4000) : random.getInteger(5, 400);
  return String(cents / 100);
}

export function generateShopId({ random, shops }) {
  return random.getBoolean(0.85) ? random.pickElement(shops).id : null;
}

export function generateNotes({ random }) {
  return random.getBoolean(0.25) ? random.pickElement(NOTES) : null;
}

/** Joins one random word of each of `wordLists`. */
export function generateName({ random }, ...wordLists) {
  return wordLists.map(random.pickElement).join(' ');
}
