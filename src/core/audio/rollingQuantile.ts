export interface RollingQuantile {
  addValue(value: number): void;
  /** `undefined` before the first value. */
  getQuantile(): number | undefined;
}

/** Tracks the quantile at `fraction` (0 to 1) of the last `windowLength` values. */
export function createRollingQuantile(fraction: number, windowLength: number): RollingQuantile {
  const values: number[] = [];
  const sortedValues: number[] = [];
  return {
    addValue(value) {
      if (values.length === windowLength) sortedValues.splice(sortedValues.indexOf(values.shift()!), 1);
      values.push(value);
      let index = sortedValues.length;
      for (; index > 0 && sortedValues[index - 1]! > value; index--) sortedValues[index] = sortedValues[index - 1]!;
      sortedValues[index] = value;
    },
    getQuantile: () => sortedValues[Math.round((sortedValues.length - 1) * fraction)],
  };
}
