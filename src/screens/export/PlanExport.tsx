import { currentPlans } from '../../domain/plans/placements';
import { markedPlans, unplacedCount } from '../../domain/report/marked-plan';
import { walksOf } from '../../domain/route/walks';
import { exportMarkedPlan } from '../../exports/plan/export-marked-plan';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { wordingFor } from '../../i18n/wording';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Toggle } from '../../ui/Toggle';
import { useStack } from '../shell/routes';
import { ExportPage } from './ExportPage';
import { PdfActions } from './PdfActions';
import { FloorsOption, LanguageOption, type OutputProps } from './SharedOptions';

export function PlanExport(props: OutputProps) {
  const { t, unit } = useWording();
  const services = useServices();
  const navigation = useStack();
  const { state, options, onChange } = props;
  const { floors, language } = options;

  if (currentPlans(state).length === 0)
    return (
      <EmptyState title={t('exports.noPlanTitle')} message={t('exports.noPlanMessage')}>
        <Button
          label={t('exports.toPlans')}
          onPress={() => navigation.popTo('Order', { orderId: state.order.id, view: 'plans' })}
        />
      </EmptyState>
    );

  const sheets = markedPlans(state, options).flatMap((marked) => marked.sheets);
  const unplaced = unplacedCount(state, floors);
  const hasRoute = walksOf(state).some(({ planned }) => planned);
  return (
    <>
      <ExportPage
        state={state}
        output="plan"
        counts={[
          ['sheets', sheets.length],
          ['pins', sheets.flatMap(({ doors }) => doors).length],
        ]}
        notice={
          unplaced > 0 && (
            <Notice title={t('exports.unplaced', { count: unplaced })} message={t('exports.unplacedHint')} />
          )
        }
      >
        <Toggle
          label={t('exports.includeRoute')}
          detail={hasRoute ? undefined : t('exports.noRoute')}
          disabled={!hasRoute}
          value={options.includeRoute}
          onChange={(includeRoute) => onChange({ ...options, includeRoute })}
        />
        <FloorsOption {...props} />
        <LanguageOption {...props} />
      </ExportPage>
      <PdfActions
        title={t('exports.output.plan')}
        disabled={sheets.length === 0}
        create={(task) => exportMarkedPlan(services, state, options, wordingFor(language, unit), task)}
      />
    </>
  );
}
