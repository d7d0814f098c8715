import { z } from 'zod';

const addressSchema = z.url({ protocol: /^https?$/ }).regex(/^[^?#@\s]+$/);

/** A server's address as somebody typed it, over HTTPS unless they said otherwise. Null if it cannot be one. */
export function readAddress(typed: string): string | null {
  const text = typed.trim();
  const { data } = addressSchema.safeParse(text.includes('://') ? text : `https://${text}`);
  return data?.replace(/\/$/, '') ?? null;
}
