import { useTranslation } from 'react-i18next';
import { DOOR_FILTERS, type DoorFilter } from '../../domain/doors/filters';
import type { OrderState } from '../../domain/order/state';
import { Select } from '../../ui/Select';

interface Props {
  state: OrderState;
  filter: DoorFilter;
  onChange: (filter: DoorFilter) => void;
}

export function FilterButton({ state, filter, onChange }: Props) {
  const { t } = useTranslation();
  const options = (Object.keys(DOOR_FILTERS) as DoorFilter[]).map((value) => ({
    value,
    label: t(`doors.filter.${value}`),
    // Counted only when the options are shown.
    get detail() {
      return t('door.count', { count: DOOR_FILTERS[value](state).length });
    },
  }));
  return <Select hideLabel compact label={t('doors.show')} options={options} value={filter} onChange={onChange} />;
}
