import { CHANGE_KINDS } from '../../src/domain/plans/versions/compare';
import { i18n } from '../../src/i18n/i18n';
import { compareVersions } from '../../src/plans/compare-versions';
import { FLOOR, orderWith } from './plan';

export async function compare(list: string, before: string, after: string) {
  const { tablet, state } = await orderWith(list, { before, after });
  const { readable, changes } = await compareVersions(tablet, state, FLOOR, 'before', 'after');
  if (!readable) throw new Error(i18n.t('compare.noTextTitle'));
  const numbersOf = (kind: string) => changes.filter((change) => change.kind === kind).map(({ number }) => number);
  return Object.fromEntries(CHANGE_KINDS.map((kind) => [kind, numbersOf(kind)]));
}
