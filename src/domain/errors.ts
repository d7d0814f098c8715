/** Every failure that a user can meet. `i18n/…/errors.ts` names each one's cause and the way out. */
export const ERROR_CODES = [
  'unexpected',
  'cancelled',
  'databaseNewer',
  'databaseInUse',
  'insecurePage',
  'diskFull',
  'fileMissing',
  'orderMissing',
  'doorMissing',
  'buildUpTooThick',
  'sharingUnavailable',
  'cameraDenied',
  'photoUnreadable',
  'listTooLarge',
  'listTooLong',
  'listDamaged',
  'planTooLarge',
  'planDamaged',
  'planLocked',
  'engineStopped',
  'noConnection',
  'noServerAddress',
  'codeNotFound',
  'tooManyTries',
  'serverFull',
  'serverRefused',
  'handoverTooLarge',
  'handoverIncomplete',
  'orderNewer',
  'orderDamaged',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
  }
}

// SQLite, the browser's file system, Android and iOS each have their own words for a full disk.
const DISK_FULL = /disk is full|QuotaExceeded|ENOSPC|no space left|isn.t enough space|out of space/i;

export function errorCodeOf(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  if (error instanceof Error && error.name === 'AbortError') return 'cancelled';
  if (DISK_FULL.test(String(error))) return 'diskFull';
  return error instanceof Error && error.cause ? errorCodeOf(error.cause) : 'unexpected';
}
