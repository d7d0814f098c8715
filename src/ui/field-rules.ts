import type { TFunction } from 'i18next';
import { z } from 'zod';

export function requiredText(t: TFunction) {
  return z.string().trim().min(1, t('common.required'));
}

function typedMillimetres(t: TFunction, range: z.ZodInt, blank: 'allowed' | 'refused') {
  const isValid = (text: string) =>
    text === '' ? blank === 'allowed' : /^-?\d+$/.test(text) && range.safeParse(Number(text)).success;
  return z
    .string()
    .trim()
    .refine(isValid, t('common.wholeMillimetres', { min: range.minValue, max: range.maxValue }));
}

/** Whole millimetres, within the range that the domain's own schema states. */
export function millimetres(t: TFunction, range: z.ZodInt) {
  return typedMillimetres(t, range, 'refused').transform(Number);
}

/** Blank means unknown. */
export function optionalMillimetres(t: TFunction, range: z.ZodInt) {
  return typedMillimetres(t, range, 'allowed').transform((text) => (text === '' ? null : Number(text)));
}
