export function list(_file: string): Promise<unknown> {
  return Promise.resolve(null);
}
