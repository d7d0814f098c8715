import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { numberClashes } from '../../domain/order/doors';
import { progressOf } from '../../domain/order/progress';
import { useServices } from '../../hooks/services';
import type { LocalFile } from '../../ports';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Rule } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { useWide } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { DoorsView } from '../doors/DoorsView';
import { OrderMenu } from '../orders/OrderMenu';
import { PlansView } from '../plans/PlansView';
import { useFinishImports } from '../plans/use-finish-imports';
import { ReportView } from '../report/ReportView';
import { RouteView } from '../route/RouteView';
import { Contained } from '../shell/Failure';
import { OnDroppedFile } from '../shell/OnDroppedFile';
import { ORDER_VIEWS, type OrderScreenProps } from '../shell/routes';
import { RulesDialog } from './RulesDialog';
import { useFinishOrder } from './use-finish-order';

export function OrderScreen({ state, route, navigation }: OrderScreenProps<'Order'>) {
  const { t } = useTranslation();
  const { exchange } = useServices();
  const { orderId, view = 'doors' } = route.params;
  const { order } = state;
  const { status, percent } = progressOf(state);
  const conflictCount = state.conflicts.length + numberClashes(state).length;
  const Action = useWide() ? Button : IconButton;
  const [editingRules, setEditingRules] = useState(false);
  const [droppedPlan, setDroppedPlan] = useState<LocalFile | null>(null);
  const finish = useFinishOrder(state);
  useFinishImports(state);

  const previewList = (file: LocalFile) => navigation.navigate('ImportList', { orderId, ...file });
  const importList = useAction(async () => {
    const file = await exchange.pick('doorList');
    if (file) previewList(file);
  });
  const takePlan = (file: LocalFile) => {
    navigation.setParams({ view: 'plans' });
    setDroppedPlan(file);
  };

  return (
    <Screen
      title={order.name}
      subtitle={status === 'inProgress' ? t('orders.percentMeasured', { percent }) : t(`orders.status.${status}`)}
      actions={
        <>
          <Action
            icon="file-export-outline"
            label={t('orders.export')}
            onPress={() => navigation.navigate('Export', { orderId })}
          />
          <Action
            icon="tray-arrow-up"
            label={t('orders.handOver')}
            onPress={() => navigation.navigate('HandOver', { orderId })}
          />
          <OrderMenu
            order={order}
            beforeDelete={() => navigation.goBack()}
            items={[
              { label: t('orders.importList'), icon: 'table-arrow-left', onPress: importList },
              { label: t('orders.rules'), icon: 'plus-minus', onPress: () => setEditingRules(true) },
              status === 'inProgress' && { label: t('orders.finish'), icon: 'check-all', onPress: finish },
            ]}
          />
        </>
      }
    >
      <Tabs
        label={t('orders.views')}
        options={ORDER_VIEWS.map((value) => ({ value, label: t(`orders.view.${value}`) }))}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
      {conflictCount > 0 && (
        <>
          <ListRow
            colour="error"
            leading={<Icon name="call-split" colour="error" />}
            title={t('orders.conflicts', { count: conflictCount })}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate('Conflicts', { orderId })}
          />
          <Rule />
        </>
      )}
      <Contained pane key={view}>
        {view === 'doors' && <DoorsView state={state} onImport={importList} />}
        {view === 'plans' && <PlansView state={state} dropped={droppedPlan} onDropTaken={() => setDroppedPlan(null)} />}
        {view === 'route' && <RouteView state={state} />}
        {view === 'report' && <ReportView state={state} />}
      </Contained>
      <OnDroppedFile take={(file) => (/\.pdf$/i.test(file.name) ? takePlan(file) : previewList(file))} />
      {editingRules && <RulesDialog order={order} onClose={() => setEditingRules(false)} />}
    </Screen>
  );
}
