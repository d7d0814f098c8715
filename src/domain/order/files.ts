import { z } from 'zod';

/** A plan or photo is named by the SHA-256 of its bytes, so a name also proves the content. */
export const fileNameSchema = z.string().regex(/^[0-9a-f]{64}\.(pdf|jpg)$/);

/** Files made from a plan or photo (`<sha256>.page-1.png`) share its hash and go when it goes. */
export function sha256Of(fileName: string): string {
  return fileName.slice(0, 64);
}
