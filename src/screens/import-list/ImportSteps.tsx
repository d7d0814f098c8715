import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ImportDecisions } from '../../domain/door-list/apply-import';
import type { OrderState } from '../../domain/order/state';
import { useServices } from '../../hooks/services';
import { importList } from '../../lists/import-list';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Screen';
import { useRunTask } from '../../ui/tasks';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useStack } from '../shell/routes';
import type { Choosing } from './choosing';
import { Preview } from './Preview';
import { ReviewChanges } from './ReviewChanges';
import { useSizeBasis } from './use-size-basis';

interface Props extends Choosing {
  state: OrderState;
  /** The preview is still that of earlier choices. */
  rereading: boolean;
  onPickOther: () => void;
}

/** The preview and, if the order has doors already, what the list would do to them. */
export function ImportSteps({ state: current, rereading, ...choosing }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStack();
  const runTask = useRunTask();
  const toast = useToast();
  // The import itself changes the order, and the screen must not answer to that on its way out.
  const [state] = useState(current);
  const { preview } = choosing;
  const count = preview.doors.length;
  const isFirst = state.doors.size === 0;
  const [reviewing, setReviewing] = useState(false);
  const { form, sizeBasis } = useSizeBasis(state, preview.layout.sizeKind);

  const apply = useAction(async (decisions: ImportDecisions) => {
    const orderId = state.order.id;
    const { pinningStopped } = await runTask(t('listImport.importing'), (task) =>
      importList(services, orderId, preview, decisions, task),
    );
    if (pinningStopped) toast(`${t('listImport.notPinned')} ${t(`errors.${pinningStopped}`)}`, 'failure');
    else toast(isFirst ? t('listImport.imported', { count }) : t(`listImport.applied.${decisions.mode}`));
    navigation.popTo('Order', { orderId, view: 'doors' });
  });
  const proceed = () => {
    if (isFirst && sizeBasis) apply({ mode: 'replace', sizeBasis, overwritten: new Set() });
    else setReviewing(true);
  };

  if (reviewing && sizeBasis)
    return <ReviewChanges {...{ state, preview, sizeBasis }} onBack={() => setReviewing(false)} onApply={apply} />;
  const importLabel = preview.problem ? t('listImport.confirmNone') : t('listImport.confirm', { count });
  return (
    <FormProvider {...form}>
      <Preview {...choosing} />
      <Footer>
        <Button
          grow
          kind="primary"
          label={isFirst ? importLabel : t('listImport.review')}
          disabled={Boolean(preview.problem) || !sizeBasis}
          busy={rereading}
          onPress={proceed}
        />
      </Footer>
    </FormProvider>
  );
}
