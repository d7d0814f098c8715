import { parseArgs } from 'node:util';
import { previewAsProposed } from '../import-as-proposed';
import { fileAt } from '../node/files';
import { scratchOrder } from './scratch';

export async function list(file: string, ...args: string[]) {
  const { values } = parseArgs({ args, options: { encoding: { type: 'string' } } });
  const { tablet } = await scratchOrder();
  const { doors, rejected, duplicates } = await previewAsProposed(tablet, await fileAt(file), values);
  return {
    doors: doors.map(({ number, nominal: { type, widthMm, heightMm } }) => ({ number, type, widthMm, heightMm })),
    rejected: rejected.map(({ row, reason }) => ({ row, reason })),
    duplicates: duplicates.map(({ row, number }) => ({ row, number })),
  };
}
