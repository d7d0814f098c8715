import { batches } from '../../domain/batches';
import { isLengthField, newestFirst } from '../../domain/door-list/list';
import type { Door } from '../../domain/doors/door';
import { activeDoors, droppedDoors } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { stopIfCancelled, type Task } from '../../domain/task';
import { wordingFor, type Wording } from '../../i18n/wording';
import { giveWay, pack, ROWS_PER_PARCEL } from '../../lists/parcels';
import type { LocalFile } from '../../ports';
import type { Services } from '../../services';
import { exportFileName, writeToOutbox } from '../outbox';
import { makerColumns, ownHeader } from './maker-columns';
import { resultColumns } from './result-columns';
import type { Sheet } from './sheet';

export const DOOR_LIST_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** In the maker's order, then the doors added on site, then those no longer in the list. */
function doorsToExport(state: OrderState): Door[] {
  const placeOf = ({ listIndex }: Door) => listIndex ?? Number.MAX_SAFE_INTEGER;
  return [...activeDoors(state)].sort((a, b) => placeOf(a) - placeOf(b)).concat(droppedDoors(state));
}

export async function exportDoorList(
  { store, files, background }: Pick<Services, 'store' | 'files' | 'background'>,
  state: OrderState,
  format: keyof typeof DOOR_LIST_TYPES,
  { language }: Wording,
  task: Task,
): Promise<LocalFile> {
  // Production gets whole millimetres, whichever unit this tablet displays.
  const wording = wordingFor(language, 'mm');
  const imported = newestFirst(state.lists)[0]?.layout.separator;
  const separator = imported ?? (language === 'de' ? ';' : ',');
  const doors = doorsToExport(state);
  const maker = makerColumns(state, doors, wording, imported === ';' ? ',' : '.');
  const results = resultColumns(state, wording);

  const sheet: Sheet = {
    name: wording.t('listExport.name'),
    columns: [
      ...maker.columns.map(({ header, field, unit }) => ({
        header: header || ownHeader({ field, unit }, wording),
        unit,
        isText: Boolean(field) && !isLengthField(field),
      })),
      ...results.headers.map((header) => ({ header, isText: true })),
    ],
    decimalMark: maker.decimalMark,
    parcels: [],
  };
  for (const batch of batches(doors, ROWS_PER_PARCEL)) {
    task.report({ fraction: (sheet.parcels.length * ROWS_PER_PARCEL) / doors.length / 2 });
    sheet.parcels.push(pack(batch.map((door) => [...maker.cellsOf(door), ...results.cellsOf(door)])));
    await giveWay(task);
  }

  task.report({ fraction: 0.5 });
  const bytes = await (format === 'csv' ? background.writeCsv(sheet, separator) : background.writeWorkbook(sheet));
  stopIfCancelled(task);
  return writeToOutbox(files, exportFileName([state.order.name, sheet.name], store.now(), format), bytes);
}
