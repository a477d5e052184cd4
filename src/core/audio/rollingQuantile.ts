export interface RollingQuantile {
  addValue(value: number): void;
  /** `fraction` 0 gives the minimum and 1 the maximum. `undefined` before the first value. */
  getQuantile(fraction: number): number | undefined;
}

/** Returns the index of the quantile `fraction`, from 0 to 1, among `valueCount` sorted values. */
export function getQuantileIndex(valueCount: number, fraction: number): number {
  return Math.round((valueCount - 1) * fraction);
}

/** Removes `expiredValue` from `sortedValues`, and inserts `value` at its rank. */
export function replaceSortedValue(sortedValues: Float64Array, expiredValue: number, value: number): void {
  const expiredIndex = sortedValues.indexOf(expiredValue);
  const lastIndex = sortedValues.length - 1;
  let index = expiredIndex;
  if (value < expiredValue) {
    while (index > 0 && sortedValues[index - 1]! > value) index--;
    sortedValues.copyWithin(index + 1, index, expiredIndex);
  } else if (value > expiredValue) {
    while (index < lastIndex && sortedValues[index + 1]! < value) index++;
    sortedValues.copyWithin(expiredIndex, expiredIndex + 1, index + 1);
  }
  sortedValues[index] = value;
}

/** Tracks the quantiles of the last `windowLength` values. */
export function createRollingQuantile(windowLength: number): RollingQuantile {
  // `Infinity` pads a window that is not full.
  const values = new Float64Array(windowLength).fill(Infinity);
  const sortedValues = values.slice();
  let valueCount = 0;
  return {
    addValue(value) {
      const index = valueCount++ % windowLength;
      replaceSortedValue(sortedValues, values[index]!, value);
      values[index] = value;
    },
    getQuantile: (fraction) =>
      valueCount > 0 ? sortedValues[getQuantileIndex(Math.min(valueCount, windowLength), fraction)] : undefined,
  };
}
