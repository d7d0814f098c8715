export function compare(_file: string): Promise<unknown> {
  return Promise.resolve(null);
}
