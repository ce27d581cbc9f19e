const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a seeded Lehmer generator of numbers in [0, 1). */
export function createRandom(seed) {
  let state = (((seed % (MODULUS - 1)) + 1) * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export const pickRandom = (random, items) => items[Math.floor(random() * items.length)];
