export interface RollingQuantile {
  addValue(value: number): void;
  /** `fraction` 0 gives the minimum and 1 the maximum. `undefined` before the first value. */
  getQuantile(fraction: number): number | undefined;
}

/** Tracks the quantiles of the last `windowLength` values. */
export function createRollingQuantile(windowLength: number): RollingQuantile {
  const values: number[] = [];
  const sortedValues: number[] = [];
  let oldestIndex = 0;
  return {
    addValue(value) {
      // The new value takes the slot of the one that it replaces, and moves from there to its rank.
      let index = values.length < windowLength ? values.length : sortedValues.indexOf(values[oldestIndex]!);
      values[oldestIndex] = value;
      oldestIndex = (oldestIndex + 1) % windowLength;
      const lastIndex = values.length - 1;
      for (; index > 0 && sortedValues[index - 1]! > value; index--) sortedValues[index] = sortedValues[index - 1]!;
      for (; index < lastIndex && sortedValues[index + 1]! < value; index++) {
        sortedValues[index] = sortedValues[index + 1]!;
      }
      sortedValues[index] = value;
    },
    getQuantile: (fraction) => sortedValues[Math.round((sortedValues.length - 1) * fraction)],
  };
}
