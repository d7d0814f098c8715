import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';
import { readCode } from '../../../contract/code';
import { openOrderFile } from '../../handover/order-file';
import { receiveByCode } from '../../handover/receive';
import { useServices } from '../../hooks/services';
import type { LocalFile } from '../../ports';
import { Button } from '../../ui/Button';
import { Page, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useRunTask } from '../../ui/tasks';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { fonts } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { FailureNotice } from '../hand-over/FailureNotice';
import { OnDroppedFile } from '../shell/OnDroppedFile';
import type { ScreenProps } from '../shell/routes';
import { ReceiptScreen } from './ReceiptScreen';

export function ReceiveScreen({ route: { params: dropped } }: ScreenProps<'Receive'>) {
  const { t } = useTranslation();
  const services = useServices();
  const runTask = useRunTask();
  const code = z
    .string()
    .transform(readCode)
    .pipe(z.string(t('handover.codeInvalid')));
  const form = useForm({ resolver: zodResolver(z.object({ code })), defaultValues: { code: '' } });

  const {
    mutate: receive,
    data: receipt,
    variables: tried,
    error,
  } = useMutation({
    onMutate: () => Keyboard.dismiss(),
    mutationFn: (from: string | LocalFile) =>
      runTask(t('handover.receiving'), (task) =>
        typeof from === 'string' ? receiveByCode(services, from, task) : openOrderFile(services, from, task),
      ),
  });
  const submit = useAction(form.handleSubmit(({ code }) => receive(code)));
  const pickFile = useAction(async () => {
    const file = await services.exchange.pick('order');
    if (file) receive(file);
  });
  useEffect(() => {
    if (dropped?.uri) receive(dropped);
  }, [dropped, receive]);

  if (receipt) return <ReceiptScreen {...receipt} />;
  const failure = <FailureNotice error={error} />;
  return (
    <Screen title={t('handover.receiveTitle')}>
      <Page>
        <Section title={t('handover.byCode')}>
          <FormField
            control={form.control}
            name="code"
            label={t('handover.code')}
            hint={t('handover.receiveHint')}
            autoFocus={!dropped}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => submit()}
            style={styles.code}
          />
          {typeof tried === 'string' && failure}
          <Button kind="primary" icon="tray-arrow-down" label={t('handover.receive')} onPress={submit} />
        </Section>
        <Section title={t('handover.asFile')}>
          <Text>{t('handover.fromFileHint')}</Text>
          {typeof tried === 'object' && failure}
          <Button icon="folder-open-outline" label={t('handover.openFile')} onPress={pickFile} />
        </Section>
      </Page>
      <OnDroppedFile take={receive} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontFamily: fonts.mono, fontSize: 32, letterSpacing: 6, textAlign: 'center' },
});
