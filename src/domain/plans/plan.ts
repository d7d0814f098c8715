import { z } from 'zod';
import { normaliseNumber } from '../doors/number';
import { fileNameSchema } from '../order/files';

export const MAX_PLAN_BYTES = 100 * 1024 * 1024;

/** A page as it is displayed, after cropping and rotation, in PDF points. */
export const pageSizeSchema = z.object({ widthPt: z.number().positive(), heightPt: z.number().positive() });
export type PageSize = z.infer<typeof pageSizeSchema>;

/** One PDF. The plans that share a floor and a version label are that version's sheets. */
export const planSchema = z.object({
  floorLabel: z.string().min(1),
  versionLabel: z.string().min(1),
  /** The name that the user's file had. */
  title: z.string(),
  file: fileNameSchema,
  pages: z.array(pageSizeSchema).min(1),
  importedAt: z.int(),
  /** False for a scan; absent until its text has been read. */
  hasText: z.boolean().optional(),
  /** Until its text has been read: its version is then to become the floor's current one. */
  becomesCurrent: z.literal(true).optional(),
  /** The ids of earlier versions' PDFs that this one does not replace. */
  keptPlans: z.array(z.string()).optional(),
});
export type Plan = Readonly<z.infer<typeof planSchema> & { id: string }>;

export const floorSchema = z.object({
  currentVersion: z.string().optional(),
  /** The version that was current before. Sheets that join the current one later take over its pins too. */
  previousVersion: z.string().optional(),
  /** Door ids in walking order. */
  route: z.array(z.string()).optional(),
  /** The route was planned on an older version, and the user has not looked at it since. */
  routeCarried: z.literal(true).optional(),
});
export type Floor = Readonly<z.infer<typeof floorSchema> & { id: string }>;

export function floorId(floorLabel: string): string {
  return normaliseNumber(floorLabel);
}
