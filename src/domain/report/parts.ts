/** Which of an export's files this is, counted from 1. */
export interface PartNumber {
  part: number;
  parts: number;
}

/** Fills one file after another, in order. Each limit names what an item weighs and how much a file holds. */
export function inParts<Item>(items: Item[], limits: [weigh: (item: Item) => number, most: number][]): Item[][] {
  const parts: Item[][] = [];
  let scales = limits.map(([weigh, most]) => ({ weigh, most, load: 0 }));
  for (const item of items) {
    const current = parts.at(-1);
    const fits = scales.every(({ weigh, most, load }) => load + weigh(item) <= most);
    if (current && fits) current.push(item);
    else parts.push([item]);
    scales = scales.map((scale) => ({ ...scale, load: (fits ? scale.load : 0) + scale.weigh(item) }));
  }
  return parts;
}
