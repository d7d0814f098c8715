import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Order } from '../../domain/order/order';
import { requiredText } from '../../ui/field-rules';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/TextField';

type Names = Pick<Order, 'name' | 'siteLabel'>;

interface Props {
  title: string;
  submitLabel?: string;
  names?: Names;
  onSubmit: (names: Names) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({ names, ...dialog }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ name: requiredText(t), siteLabel: z.string().trim() })),
    defaultValues: { name: names?.name ?? '', siteLabel: names?.siteLabel ?? '' },
  });
  return (
    <FormDialog form={form} {...dialog}>
      {(submit) => (
        <>
          <FormField control={form.control} name="name" label={t('orders.name')} autoFocus onSubmitEditing={submit} />
          <FormField control={form.control} name="siteLabel" label={t('orders.site')} onSubmitEditing={submit} />
        </>
      )}
    </FormDialog>
  );
}
