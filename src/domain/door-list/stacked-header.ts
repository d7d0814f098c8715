import { isUnit, meaningOf } from './header-words';
import { fieldsNamedBy } from './mapping';
import { dimensionIn } from './size-columns';
import { widthOf, type Row } from './table';

/** A size's group says nothing of the floor beside it, and a caption such as "Lage" nothing of the "Nr." below it. */
function concerns(group: string, label: string): boolean {
  if (/width|height|size/.test(meaningOf(label)) || fieldsNamedBy(label).length === 0) return true;
  const meaning = meaningOf(group);
  if (/part|frame|^opening$/.test(meaning)) return true;
  return !meaning.includes('unknown') && !dimensionIn(meaning);
}

/**
 * One text for each column of a header with several rows. A group's label stands in its first
 * column only. It holds for those that follow, up to the next group or until a label comes again.
 */
export function headersOf(tiers: Row[], width = widthOf(tiers)): string[] {
  let groups: string[] = [];
  let members = new Set<string>();
  return Array.from({ length: width }, (_, column) => {
    const cells = tiers.map((tier) => tier.cells[column] ?? '');
    const own = cells.map((cell) => (isUnit(cell) || /^-+$/.test(cell) ? '' : cell));
    const depth = members.has(own.join('\n')) ? 0 : Math.max(0, own.findIndex(Boolean));
    const labels = own.map((label, tier) => (tier < depth ? (groups[tier] ?? '') : label));
    const lowest = Math.max(0, labels.map(Boolean).lastIndexOf(true));
    const label = labels[lowest] ?? '';

    if (labels.slice(0, lowest).join() !== groups.join()) members = new Set();
    groups = labels.slice(0, lowest);
    members.add(own.map((text, tier) => (tier === lowest ? text : '')).join('\n'));

    const parts = [...groups.filter((group) => concerns(group, label)), label, ...cells.filter(isUnit)];
    return [...new Set(parts.filter(Boolean))].join(' ').replace(/\s+/g, ' ');
  });
}
