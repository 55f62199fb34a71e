const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Lehmer pseudorandom generator. `seed` is a non-negative integer. */
export function createRandom(seed) {
  let state = (seed % (MODULUS - 1)) + 1;

  function getFloat(min = 0, max = 1) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return Math.floor(getFloat(min, max + 1));
  }

  return {
    getFloat,
    getInteger,
    getBoolean: (probability) => getFloat() < probability,
    pickElement: (elements) => elements[getInteger(0, elements.length - 1)],
  };
}
