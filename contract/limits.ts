const MB = 1024 * 1024;

export const LIMITS = {
  /** The whole body of a POST. */
  payloadBytes: 64 * MB,
  fileBytes: 128 * MB,
  handoverBytes: 16 * 1024 * MB,
  files: 30_000,
  reusedCodes: 3,
};

export function totalSize(files: readonly { size: number }[]): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}

export function fitsOneHandover(files: readonly { size: number }[]): boolean {
  return (
    files.length <= LIMITS.files &&
    files.every(({ size }) => size <= LIMITS.fileBytes) &&
    totalSize(files) <= LIMITS.handoverBytes
  );
}
