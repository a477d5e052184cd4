import { createRandom } from '../../dev/signalMath';

export function createSeededRandom(seed: number) {
  const getFraction = createRandom(seed);

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number) {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <const Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createSeededRandom>;
