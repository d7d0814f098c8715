import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOOR_FILTERS, searchDoors, type DoorFilter } from '../../domain/doors/filters';
import { doorIdsInConflict } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row, Rule } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { SearchField } from '../../ui/TextField';
import { useStack } from '../shell/routes';
import { AddDoorDialog } from './AddDoorDialog';
import { BesidePlan } from './BesidePlan';
import { DoorRow } from './DoorRow';
import { FilterButton } from './FilterButton';

export function DoorsView({ state, onImport }: { state: OrderState; onImport: () => void }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const orderId = state.order.id;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<DoorFilter>('all');
  const [adding, setAdding] = useState(false);
  const doors = useMemo(() => searchDoors(DOOR_FILTERS[filter](state), search), [filter, state, search]);
  const openDoor = useCallback(
    (doorId: string) => navigation.navigate('Position', { orderId, doorId }),
    [navigation, orderId],
  );
  const showAll = () => {
    setSearch('');
    setFilter('all');
  };

  return (
    <>
      {state.doors.size === 0 ? (
        <EmptyState title={t('doors.emptyTitle')} message={t('doors.emptyMessage')}>
          <Button kind="primary" icon="table-arrow-left" label={t('orders.importList')} onPress={onImport} />
          <Button icon="plus" label={t('doors.add')} onPress={() => setAdding(true)} />
        </EmptyState>
      ) : (
        <BesidePlan state={state} onPressDoor={openDoor}>
          <Row pad="s">
            <Column grow>
              <SearchField label={t('doors.search')} value={search} onChangeText={setSearch} />
            </Column>
            <FilterButton state={state} filter={filter} onChange={setFilter} />
            <IconButton kind="outline" icon="plus" label={t('doors.add')} onPress={() => setAdding(true)} />
          </Row>
          <Rule />
          {doors.length === 0 ? (
            <EmptyState title={t('doors.noMatchTitle')} message={t('doors.noMatchMessage')}>
              <Button label={t('doors.showAll')} onPress={showAll} />
            </EmptyState>
          ) : (
            <Column grow role="group" aria-label={t('orders.view.doors')}>
              <LongList
                question={`${filter} ${search}`}
                data={doors}
                extraData={state}
                keyExtractor={(door) => door.id}
                renderItem={({ item }) => (
                  <DoorRow
                    door={item}
                    order={state.order}
                    inConflict={doorIdsInConflict(state).has(item.id)}
                    onPress={openDoor}
                  />
                )}
              />
            </Column>
          )}
        </BesidePlan>
      )}
      {adding && <AddDoorDialog state={state} onAdded={openDoor} onClose={() => setAdding(false)} />}
    </>
  );
}
