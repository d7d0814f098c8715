import { CHANGE_KINDS } from '../../src/domain/plans/versions/compare';
import { compareVersions } from '../../src/plans/compare-versions';
import { FLOOR, orderWith } from './plan';

export async function compare(list: string, before: string, after: string) {
  const { tablet, state } = await orderWith(list, { before, after });
  const { readable, changes } = await compareVersions(tablet, state, FLOOR, 'before', 'after');
  if (!readable) throw new Error('No readable text');
  const numbersOf = (kind: string) => changes.filter((change) => change.kind === kind).map(({ number }) => number);
  return Object.fromEntries(CHANGE_KINDS.map((kind) => [kind, numbersOf(kind)]));
}
