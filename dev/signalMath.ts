/** Returns a Park-Miller generator of numbers in (0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** The inverse of the level formula, without its clamp. */
export function convertLevelToRms(level: number): number {
  return 10 ** ((level * 0.6 - 60) / 20);
}
