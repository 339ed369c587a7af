/** Keeps the first item of each key, in order. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown = (item) => item,
): Item[] {
  const seenKeys = new Set<unknown>();
  return items.filter((item) => {
    const key = getKey(item);
    return !seenKeys.has(key) && seenKeys.add(key);
  });
}

/** Returns a copy with the lowest cost first. Equal costs keep their order. */
export function sortByCost<Item extends { cost: number }>(
  items: readonly Item[],
): Item[] {
  return items
    .map((item, index) => ({ item, index }))
    .sort((a, b) => a.item.cost - b.item.cost || a.index - b.index)
    .map(({ item }) => item);
}

/** Wraps compute in a cache that lives as long as the returned function. */
export function memoize<Value>(
  compute: (key: string) => Value,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
