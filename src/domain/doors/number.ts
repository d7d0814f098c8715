/** Door numbers are text, compared without surrounding spaces or case: `7` and `007` are two doors. */
export function normaliseNumber(number: string): string {
  return number
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The same list imported on two tablets gives the same doors, so they merge. */
export function listedDoorId(number: string): string {
  return `list:${normaliseNumber(number)}`;
}

export function isListedDoorId(id: string): boolean {
  return id.startsWith('list:');
}

/**
 * Keys compare with `<` in the order people expect, T-2 before T-10. Hermes calls into the
 * platform for each `Intl.Collator` comparison, which is far too slow for thousands of doors.
 */
export function naturalKey(text: string): string {
  const plain = normaliseNumber(text);
  return `${plain.replace(/\d+/g, (digits) => digits.padStart(12, '0'))}\0${plain}`;
}

export function sortByKey<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
