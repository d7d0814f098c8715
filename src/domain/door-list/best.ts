/** The item with the highest score, and between equals the first. */
export function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map((item) => scoreOf(item));
  return items[scores.indexOf(scores.reduce((a, b) => Math.max(a, b), -Infinity))];
}
