export function frames(_file: string): Promise<unknown> {
  return Promise.resolve(null);
}
