/** Which of an export's files this is, counted from 1. */
export interface PartNumber {
  part: number;
  parts: number;
}

/** Fills one part after another, in order. Each limit says what an item weighs, and how much a part holds. */
export function inParts<Item>(items: Item[], ...limits: { weigh: (item: Item) => number; most: number }[]): Item[][] {
  const parts: Item[][] = [];
  const scales = limits.map((limit) => ({ ...limit, load: 0 }));
  for (const item of items) {
    const current = parts.at(-1);
    for (const scale of scales) scale.load += scale.weigh(item);
    if (current && scales.every(({ load, most }) => load <= most)) {
      current.push(item);
    } else {
      parts.push([item]);
      for (const scale of scales) scale.load = scale.weigh(item);
    }
  }
  return parts;
}
