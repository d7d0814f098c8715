import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/services';
import type { Barrier, MeterProblem } from '../../meter/meter';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/use-action';

/** What is in the way now or, failing that, why the last try went wrong. */
export function ProblemNotice({ barrier, problem }: { barrier: Barrier | null; problem?: MeterProblem }) {
  const { t } = useTranslation();
  const { meter } = useServices();
  const openSettings = useAction(async () => meter.openSettings?.());
  const hasPassed = problem === 'denied' || problem === 'off';
  const shown = barrier ?? (hasPassed ? undefined : problem);
  if (!shown) return null;
  return (
    <Notice tone="warning" title={t(`devices.problem.${shown}.title`)} message={t(`devices.problem.${shown}.message`)}>
      {shown === 'denied' && meter.openSettings && (
        <Button icon="cog-outline" label={t('devices.openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
