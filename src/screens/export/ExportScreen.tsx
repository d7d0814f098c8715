import { useState } from 'react';
import { useWording } from '../../hooks/settings';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { EXPORT_OUTPUTS, type OrderScreenProps } from '../shell/routes';
import { DoorListExport } from './DoorListExport';
import { PlanExport } from './PlanExport';
import { ReportExport } from './ReportExport';
import type { SharedOptions } from './SharedOptions';

const VIEWS = { doorList: DoorListExport, plan: PlanExport, report: ReportExport };

export function ExportScreen({ state, route, navigation }: OrderScreenProps<'Export'>) {
  const { t, language } = useWording();
  const { output = 'doorList' } = route.params;
  const [options, setOptions] = useState<SharedOptions>({
    language,
    floors: null,
    includeRoute: false,
    includeGeneral: true,
  });
  const View = VIEWS[output];
  return (
    <Screen title={t('exports.title')} subtitle={state.order.name}>
      <Tabs
        label={t('exports.outputs')}
        options={EXPORT_OUTPUTS.map((value) => ({ value, label: t(`exports.output.${value}`) }))}
        value={output}
        onChange={(chosen) => navigation.setParams({ output: chosen })}
      />
      <View state={state} options={options} onChange={setOptions} />
    </Screen>
  );
}
