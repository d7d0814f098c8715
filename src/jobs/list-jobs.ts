import { batches } from '../domain/batches';
import { writeCsv } from '../exports/door-list/write-csv';
import { writeWorkbook } from '../exports/door-list/write-workbook';
import { pack, ROWS_PER_PARCEL } from '../lists/parcels';
import { readList, type ListChoices, type ListMemory } from '../lists/read-list';
import type { JobTools } from './tools';

export function listJobs({ readFile }: JobTools) {
  return {
    async readList(uri: string, choices: ListChoices, memory: ListMemory) {
      const { outcomes, ...reading } = await readList(await readFile(uri), choices, memory);
      return { ...reading, parcels: batches(outcomes, ROWS_PER_PARCEL).map(pack) };
    },
    writeCsv,
    writeWorkbook,
  };
}
