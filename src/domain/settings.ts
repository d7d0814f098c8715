import { z } from 'zod';
import { thresholdsSchema } from './measuring/deviation';
import { DISPLAY_UNITS } from './sizes/format';
import { buildUpSchema, lengthSchema } from './sizes/millimetres';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  /** For new orders. Each order then carries its own. */
  thresholds: thresholdsSchema.default({ warnMm: 10, errorMm: 20 }),
  defaultBuildUpMm: buildUpSchema.default(0),
  referenceMarkMm: lengthSchema.default(1000),
  unit: z.enum(DISPLAY_UNITS).default('mm'),
  language: z.enum(['system', ...LANGUAGES]).default('system'),
  /** Next and a newly planned route pass over doors where nothing is left to do. */
  skipFinished: z.boolean().default(true),
  /** Null takes the address that the app was built with. */
  serverUrl: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
