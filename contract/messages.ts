import { z } from 'zod';
import { CODE_PATTERN } from './code';
import { LIMITS } from './limits';

export const FILE_NAME_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,99}$/;

const fileEntrySchema = z.object({
  name: z.string().regex(FILE_NAME_PATTERN),
  size: z.int().nonnegative(),
  sha256: z.hash('sha256').toLowerCase(),
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

// Some volumes take names that differ only in case for one file.
const namedOnce = (files: FileEntry[]) => new Set(files.map(({ name }) => name.toLowerCase())).size === files.length;

export const newHandoverSchema = z.object({
  payload: z.unknown().refine((payload) => payload !== undefined && payload !== null, 'Required'),
  /** Without it the handover can be fetched at once, and takes files of any name. */
  files: z.array(fileEntrySchema).refine(namedOnce, 'Each name may occur once').optional(),
  /** Codes of earlier handovers, whose files need not be sent again. */
  reuse: z.array(z.string()).max(LIMITS.reusedCodes).optional(),
});
export type NewHandover = z.infer<typeof newHandoverSchema>;

export const createdSchema = z.object({
  code: z.string().regex(CODE_PATTERN),
  expiresAt: z.iso.datetime(),
  /** With `reuse`: the files that are still to be sent. */
  missing: z.array(z.string()).optional(),
});
export type Created = z.infer<typeof createdSchema>;

export const HEALTHY = { service: 'door-survey-handover', status: 'ok' } as const;
export const healthSchema = z.object({ service: z.literal(HEALTHY.service), status: z.literal(HEALTHY.status) });

/** Each reason for a refusal, with its HTTP status. */
export const REFUSALS = {
  badRequest: 400,
  notFound: 404,
  noSuchFile: 404,
  noSuchRoute: 404,
  incomplete: 409,
  otherBytes: 409,
  tooLarge: 413,
  tooManyTries: 429,
  failed: 500,
  unavailable: 503,
  storageFull: 507,
} as const;
export type Reason = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  error: z.string(),
  message: z.string().optional(),
  /** With `incomplete`: the declared files that have not arrived. */
  missing: z.array(z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
