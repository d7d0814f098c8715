import { nominalOf } from '../../doors/door';
import { naturalKey, sortByKey } from '../../doors/number';
import { activeDoors } from '../../order/doors';
import type { OrderState } from '../../order/state';
import { floorId } from '../plan';
import { floorsWithVersions } from './floors';

/** The floors that the door list or the plans name. */
export function knownFloors(state: OrderState): string[] {
  const listed = new Set(activeDoors(state).map((door) => nominalOf(door).floor));
  const labels = [...listed, ...floorsWithVersions(state).map(({ label }) => label)].filter(Boolean);
  return sortByKey(new Map(labels.map((label) => [floorId(label), label])).values(), naturalKey);
}

const asWords = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim()} `;

/** The known floor that a file's name spells out, else that name. A bare figure in it could be anything. */
export function proposeFloor(fileName: string, floors: string[]): string {
  const name = fileName.replace(/\.pdf$/i, '');
  const named = floors.filter((label) => /\p{L}/u.test(label) && asWords(name).includes(asWords(label)));
  return named.sort((a, b) => b.length - a.length)[0] ?? name;
}
