/** Appends `item`, and removes the oldest item if `items` is then longer than `maxLength`. */
export function pushBounded<Item>(items: Item[], item: Item, maxLength: number): void {
  items.push(item);
  if (items.length > maxLength) items.shift();
}
