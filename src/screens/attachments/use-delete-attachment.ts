import { useTranslation } from 'react-i18next';
import { editAndDiscard } from '../../data/order-files';
import type { Attachment } from '../../domain/attachments/attachment';
import { remove } from '../../domain/merge/edit';
import { useServices } from '../../hooks/services';
import { useConfirm } from '../../ui/confirm';
import { useAction } from '../../ui/use-action';

/** The props of the button that deletes a note or photo, after asking. */
export function useDeleteAttachment(orderId: string, { id, photo }: Attachment, beforeDelete?: () => void) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const label = t(photo ? 'attachments.deletePhoto' : 'attachments.deleteNote');
  const onPress = useAction(async () => {
    const question = {
      title: label,
      message: t('attachments.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    beforeDelete?.();
    await editAndDiscard(services, orderId, () => [remove('attachment', id)]);
  });
  return { icon: 'trash-can-outline', label, onPress } as const;
}
