import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { lastCodeQuery, markSent } from '../../data/sent';
import { errorCodeOf } from '../../domain/errors';
import { handOver } from '../../handover/hand-over';
import { ORDER_FILE, saveOrderFile } from '../../handover/order-file';
import { useServices } from '../../hooks/services';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Page, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useRunTask } from '../../ui/tasks';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import type { OrderScreenProps } from '../shell/routes';
import { CodeCard } from './CodeCard';
import { FailureNotice } from './FailureNotice';

export function HandOverScreen({ state: { order, revision } }: OrderScreenProps<'HandOver'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { store, exchange } = services;
  const runTask = useRunTask();
  const confirm = useConfirm();
  const { data: last, dataUpdatedAt: now } = useQuery({ ...lastCodeQuery(store, order.id), throwOnError: true });

  const upload = useMutation({
    mutationFn: () => runTask(t('handover.uploading'), (task) => handOver(services, order.id, task)),
  });

  const saveFile = useAction(async () => {
    const file = await runTask(t('handover.savingFile'), (task) => saveOrderFile(services, order.id, task));
    await exchange.share(file, ORDER_FILE.mimeType);
    // No share sheet tells whether it was cancelled, and a wrong guess would silence the warning before a deletion.
    const kept = await confirm({
      title: t('handover.fileKeptTitle'),
      message: t('handover.fileKeptMessage', { name: file.name }),
      action: t('handover.fileKept'),
      refusal: t('handover.fileNotKept'),
    });
    if (kept) await markSent(store, order.id, revision, null);
  });

  // An earlier code beside a failure could be taken for this try's.
  const shown = upload.isIdle && last && last.expiresAt > now ? last : upload.data;
  const upToDate = upload.isSuccess || last?.revision === revision;
  return (
    <Screen title={t('handover.title')} subtitle={order.name}>
      <Page>
        <Section title={t('handover.byCode')}>
          {shown && !upToDate && (
            <Notice tone="warning" title={t('handover.changedSince')} message={t('handover.changedSinceHint')} />
          )}
          {shown ? <CodeCard name={order.name} {...shown} /> : <Text>{t('handover.byCodeHint')}</Text>}
          <FailureNotice
            error={upload.error}
            message={errorCodeOf(upload.error) === 'noConnection' ? t('handover.resumes') : undefined}
          />
          <Button
            kind={shown && upToDate ? 'quiet' : 'primary'}
            icon="tray-arrow-up"
            label={t(shown ? 'handover.handOverAgain' : 'handover.handOver')}
            onPress={() => upload.mutate()}
          />
        </Section>
        <Section title={t('handover.asFile')}>
          <Text>{t('handover.asFileHint')}</Text>
          <Button icon="content-save-outline" label={t('handover.saveFile')} onPress={saveFile} />
        </Section>
      </Page>
    </Screen>
  );
}
