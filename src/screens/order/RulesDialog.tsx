import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { editOrder } from '../../data/write-order';
import { put } from '../../domain/merge/edit';
import type { Order } from '../../domain/order/order';
import { useServices } from '../../hooks/services';
import { FormDialog } from '../../ui/FormDialog';
import { ThresholdFields, thresholdsRule, typedThresholds } from '../settings/ThresholdFields';
import { SizeBasisFields, sizeBasisRule, typedSizeBasis } from './SizeBasisFields';

/** The rules by which this order's doors are judged. */
export function RulesDialog({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const form = useForm({
    resolver: zodResolver(z.object({ thresholds: thresholdsRule(t), sizeBasis: sizeBasisRule(t) })),
    defaultValues: { thresholds: typedThresholds(order.thresholds), sizeBasis: typedSizeBasis(order.sizeBasis) },
  });
  return (
    <FormDialog
      title={t('orders.rules')}
      form={form}
      onClose={onClose}
      onSubmit={(rules) => editOrder(store, order.id, () => [put('order', order.id, rules)])}
    >
      {() => (
        <FormProvider {...form}>
          <ThresholdFields />
          <SizeBasisFields />
        </FormProvider>
      )}
    </FormDialog>
  );
}
