/** Appends `item`, and removes and returns the oldest item if `items` is then longer than `maxLength`. */
export function pushBounded<Item>(items: Item[], item: Item, maxLength: number): Item | undefined {
  items.push(item);
  return items.length > maxLength ? items.shift() : undefined;
}
