/** Splits `items`, in order, into groups that weigh at most `maxWeight`. A heavier item forms a group of its own. */
export function splitByWeight<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  maxWeight: number,
): Item[][] {
  const groups: Item[][] = [];
  let groupWeight = Infinity;
  for (const item of items) {
    const weight = getWeight(item);
    if (groupWeight + weight > maxWeight) {
      groups.push([]);
      groupWeight = 0;
    }
    groups[groups.length - 1]!.push(item);
    groupWeight += weight;
  }
  return groups;
}
