import { useQuery } from '@tanstack/react-query';
import { historyQuery } from '../../data/history';
import { NOMINAL_FIELDS, type Door } from '../../domain/doors/door';
import { ALL_POINTS, type Measurement } from '../../domain/measuring/measurement';
import type { Change } from '../../domain/merge/change';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import type { Wording } from '../../i18n/wording';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { targetName, type AtDoor } from './at-door';

/** A measurement or a nominal edit in words; null for what else a door records. */
function describe(wording: Wording, door: Door, { field, value }: Change): { title: string; how: string[] } | null {
  const { t, length, nominalValue } = wording;
  const point = ALL_POINTS.find((each) => each === field);
  if (point) {
    const name = targetName(t, door, door.method, point);
    const taken = value as Measurement | undefined;
    if (!taken) return { title: `${name}: ${t('position.cleared')}`, how: [] };
    const working = taken.reference ? [wording.sum(taken.reference.readingMm, taken.reference.offsetMm)] : [];
    return { title: `${name}: ${length(taken.valueMm)}`, how: [wording.provenance(taken), ...working] };
  }
  const edited = NOMINAL_FIELDS.find((each) => `edited.${each}` === field);
  if (!edited) return null;
  const shown =
    value === undefined
      ? t('position.backToList')
      : nominalValue({ ...door.original.nominal, [edited]: value }, edited);
  return { title: `${t(`door.field.${edited}`)} → ${shown}`, how: [t('position.nominal')] };
}

export function HistoryDialog({ state, door, onClose }: AtDoor & { onClose: () => void }) {
  const wording = useWording();
  const { store } = useServices();
  const { data: changes } = useQuery({
    ...historyQuery(store, state, { kind: 'door', entityId: door.id }),
    throwOnError: true,
  });
  const rows = changes?.flatMap((change) => {
    const entry = describe(wording, door, change);
    return entry ? (
      <ListRow key={change.id} title={entry.title} detail={[...entry.how, wording.moment(change.at)].join(' · ')} />
    ) : (
      []
    );
  });
  return (
    <Dialog rows title={wording.t('position.history')} onClose={onClose}>
      {rows?.length === 0 ? <ListRow colour="muted" title={wording.t('position.noHistory')} /> : rows?.reverse()}
    </Dialog>
  );
}
