/** The first of `items` with the highest `getValue`. `undefined` if there are none. */
export function maxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  let maxItem = items[0];
  let maxValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > maxValue) [maxItem, maxValue] = [item, value];
  }
  return maxItem;
}
