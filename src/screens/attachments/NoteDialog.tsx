import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requiredText } from '../../ui/field-rules';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/TextField';

interface Props {
  title: string;
  text?: string;
  onSubmit: (note: { text: string }) => Promise<unknown>;
  onClose: () => void;
}

export function NoteDialog({ text = '', ...dialog }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(z.object({ text: requiredText(t) })), defaultValues: { text } });
  return (
    <FormDialog form={form} {...dialog}>
      {() => <FormField control={form.control} name="text" label={t('attachments.note')} multiline autoFocus />}
    </FormDialog>
  );
}
