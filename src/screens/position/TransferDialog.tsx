import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchDoors } from '../../domain/doors/filters';
import type { Measurement, Point } from '../../domain/measuring/measurement';
import { copyOf, transferables } from '../../domain/measuring/transfer';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { Dialog } from '../../ui/Dialog';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { targetName, type AtDoor } from './at-door';

/** Older values are found by searching. */
const MOST_SHOWN = 20;

interface Props extends Pick<AtDoor, 'state' | 'door'> {
  point: Point;
  onChoose: (copy: Measurement) => void;
  onClose: () => void;
}

function Values({ state, door, point, onChoose, onClose }: Props) {
  const { t, length } = useWording();
  const { store } = useServices();
  const [search, setSearch] = useState('');
  const doors = searchDoors([...state.doors.values()], useDeferredValue(search));
  const values = transferables(doors, { doorId: door.id, point }).slice(0, MOST_SHOWN);
  return (
    <>
      <Column pad="m" gap="m">
        <SearchField label={t('doors.search')} value={search} onChangeText={setSearch} />
        {values.length === 0 && <Text colour="muted">{t('position.nothingToTransfer')}</Text>}
      </Column>
      {values.map((value) => (
        <ListRow
          key={`${value.door.id} ${value.point}`}
          title={value.door.number}
          detail={targetName(t, value.door, value.door.method, value.point)}
          trailing={<Text variant="figure">{length(value.measurement.valueMm)}</Text>}
          onPress={() => {
            onClose();
            onChoose(copyOf(value, store.now()));
          }}
        />
      ))}
    </>
  );
}

export function TransferDialog(props: Props) {
  const { t } = useTranslation();
  const { door, point, onClose } = props;
  return (
    <Dialog
      rows
      title={t('position.transferTitle', { target: targetName(t, door, door.method, point) })}
      onClose={onClose}
    >
      <Values {...props} />
    </Dialog>
  );
}
