import type { Yielder } from './createYielder';

/** `items.flatMap(mapItem)`, with a yield between items whenever `yielder` is due. */
export async function flatMapWithYields<Item, Result>(
  items: Iterable<Item>,
  yielder: Yielder,
  mapItem: (item: Item) => readonly Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(...mapItem(item));
    if (yielder.isDue()) await yielder.yieldToEventLoop();
  }
  return results;
}
