export function plan(_file: string): Promise<unknown> {
  return Promise.resolve(null);
}
