import type { Bytes, FileStore, LocalFile } from '../ports';

export const OUTBOX = 'outbox';

/** File systems allow 255 bytes, and a character can take four. */
const LONGEST_PART = 40;

function safePart(text: string): string {
  const plain = text.replace(/[^\p{L}\p{N}.,()+&_-]+/gu, ' ');
  return Array.from(plain.replace(/^[. ]+/, ''))
    .slice(0, LONGEST_PART)
    .join('')
    .trim();
}

/** "Town hall - Door list - 2027-01-08.csv", a valid name on every system whatever the user typed. */
export function exportFileName(parts: string[], at: number, extension: string): string {
  const localDay = new Date(at - new Date(at).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
  return `${[...parts.map(safePart).filter(Boolean), localDay].join(' - ')}.${extension}`;
}

/** Puts a file where the share sheet can take it from. The sweep removes it a day later. */
export function writeToOutbox(
  files: FileStore,
  name: string,
  content: Bytes | AsyncIterable<Bytes>,
): Promise<LocalFile> {
  return files.write(OUTBOX, name, content);
}
