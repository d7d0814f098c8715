import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/services';
import { addPendingPhotos } from '../../photos/add-photos';
import { filePendingDraft } from '../../photos/draft';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';

/** Files the photo that was being taken, and the caption or report that was being typed, when the app was ended. */
export function InterruptedWork() {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const file = useEffectEvent(
    useAction(async () => {
      const [count] = await Promise.all([addPendingPhotos(services), filePendingDraft(services.store)]);
      if (count > 0) toast(t('attachments.recovered', { count }));
    }),
  );
  useEffect(() => file(), []);
  return null;
}
