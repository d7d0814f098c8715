import { areWithin } from '../geometry';
import { NO_PEN, type Phrase } from '../page-text';

/** How a label is drawn. All door tags of a drawing come from one symbol, and other labels from others. */
export type Look = Pick<Phrase, 'sizePt' | 'pen' | 'outline'>;

export function isRound({ outline }: Look): boolean {
  return outline?.shape === 'pill' || outline?.shape === 'circle';
}

function lookAlike(a: Look, b: Look): boolean {
  if (!a.outline || !b.outline)
    return a.outline === b.outline && a.pen === b.pen && areWithin(a.pen === NO_PEN ? 1.3 : 1.08, a.sizePt, b.sizePt);
  return (
    (a.outline.shape === b.outline.shape || Math.abs(a.outline.fullness - b.outline.fullness) < 0.025) &&
    areWithin(1.15, a.outline.heightPt, b.outline.heightPt) &&
    areWithin(1.25, a.sizePt, b.sizePt)
  );
}

export function groupByLook<Item>(items: Item[], lookOf: (item: Item) => Look): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.find(([first]) => lookAlike(lookOf(first), lookOf(item)));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
