import { useState } from 'react';
import { progressOf } from '../../domain/order/progress';
import { DOOR_LIST_TYPES, exportDoorList } from '../../exports/door-list/export-door-list';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { wordingFor } from '../../i18n/wording';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Screen';
import { useRunTask } from '../../ui/tasks';
import { useAction } from '../../ui/use-action';
import { useStack } from '../shell/routes';
import { ExportPage } from './ExportPage';
import { LanguageOption, type OutputProps } from './SharedOptions';

const FORMATS = ['csv', 'xlsx'] as const;

export function DoorListExport(props: OutputProps) {
  const { t, unit } = useWording();
  const services = useServices();
  const navigation = useStack();
  const runTask = useRunTask();
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('csv');
  const { state, options } = props;
  const { doorCount, measuredCount } = progressOf(state);

  const share = useAction(async () => {
    const wording = wordingFor(options.language, unit);
    const file = await runTask(t('exports.working'), (task) => exportDoorList(services, state, format, wording, task));
    await services.exchange.share(file, DOOR_LIST_TYPES[format]);
  });

  if (state.doors.size === 0)
    return (
      <EmptyState title={t('exports.noDoorsTitle')} message={t('exports.noDoorsMessage')}>
        <Button
          label={t('exports.toDoors')}
          onPress={() => navigation.popTo('Order', { orderId: state.order.id, view: 'doors' })}
        />
      </EmptyState>
    );

  return (
    <>
      <ExportPage
        state={state}
        output="doorList"
        counts={[
          ['doors', doorCount],
          ['measured', measuredCount],
        ]}
      >
        <Choice
          label={t('exports.format')}
          options={FORMATS.map((value) => ({ value, label: t(`exports.formats.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
        <LanguageOption {...props} />
      </ExportPage>
      <Footer>
        <Button grow kind="primary" icon="share-variant" label={t('exports.share')} onPress={share} />
      </Footer>
    </>
  );
}
