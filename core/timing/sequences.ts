/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export function calculateShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter((item) => predicate(item)).length / items.length;
}

/** Returns the differences between adjacent values. */
export function listSteps(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? 0));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function isPresent<Value>(value: Value | null | undefined): value is Value {
  return value !== null && value !== undefined;
}

/** Splits `items` into consecutive segments, starting one wherever `isBoundary` is true. */
export function splitSegments<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, current: Item, index: number) => boolean,
): Item[][] {
  const segments: Item[][] = [];
  for (const [index, item] of items.entries()) {
    const previous = items[index - 1];
    if (previous === undefined || isBoundary(previous, item, index)) segments.push([]);
    segments.at(-1)?.push(item);
  }
  return segments;
}

/** Groups `items` in order of first appearance. */
export function groupItems<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}
