import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { useConfirm } from './confirm';
import { Dialog } from './Dialog';
import { useAction } from './use-action';

interface Props<Typed extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  submitLabel?: string;
  /** The dialog closes when this has succeeded. If it fails, the dialog stays with what was typed. */
  onSubmit: (values: Parsed) => unknown;
  onClose: () => void;
  /** The fields. They get `submit` for their `onSubmitEditing`. */
  children: (submit: () => void) => ReactNode;
}

export function FormDialog<Typed extends FieldValues, Parsed>({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: Props<Typed, Parsed>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const submit = useAction(async () => {
    if (isSubmitting) return;
    await form.handleSubmit(async (values) => {
      await onSubmit(values);
      onClose();
    })();
  });
  const cancel = useAction(async () => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      danger: true,
    };
    if (!isDirty || (await confirm({ ...question, refusal: t('common.keepEditing') }))) onClose();
  });
  return (
    <Dialog
      title={title}
      onClose={cancel}
      actions={
        <>
          <Button kind="quiet" label={t('common.cancel')} onPress={cancel} />
          <Button kind="primary" label={submitLabel ?? t('common.save')} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      {children(submit)}
    </Dialog>
  );
}
