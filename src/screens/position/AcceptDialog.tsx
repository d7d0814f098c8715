import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { acceptDeviation } from '../../domain/measuring/settle';
import type { Visit } from '../../measuring/visit';
import { Button } from '../../ui/Button';
import { requiredText } from '../../ui/field-rules';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/TextField';

/** One tap each, since typing in gloves is slow. */
const USUAL_REASONS = ['rework', 'fits', 'agreed'] as const;

export function AcceptDialog({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(z.object({ reason: requiredText(t) })), defaultValues: { reason: '' } });
  return (
    <FormDialog
      title={t('position.settle.acceptTitle')}
      submitLabel={t('position.settle.accept')}
      form={form}
      onClose={onClose}
      onSubmit={({ reason }) => visit.editAndGoOn((door, { order }) => acceptDeviation(door, order, reason))}
    >
      {(submit) => (
        <>
          {USUAL_REASONS.map((usual) => t(`position.settle.reasons.${usual}`)).map((reason) => (
            <Button
              gloved
              key={reason}
              label={reason}
              onPress={() => {
                form.setValue('reason', [reason, form.getValues('reason')].filter(Boolean).join('. '));
                submit();
              }}
            />
          ))}
          <FormField
            control={form.control}
            name="reason"
            label={t('position.settle.reason')}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormDialog>
  );
}
