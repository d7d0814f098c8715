import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SETTINGS, updatePreference } from '../../data/preferences';
import { unwatched } from '../../domain/task';
import { readAddress } from '../../handover/address';
import { serverAt } from '../../handover/server';
import { useServices } from '../../hooks/services';
import { useSettings } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { FormField } from '../../ui/TextField';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { FailureNotice } from './FailureNotice';

/** The Settings section for the handover server's address. */
export function ServerSettings() {
  const { t } = useTranslation();
  const { store, network, config } = useServices();
  const toast = useToast();
  const address = z
    .string()
    .refine((typed) => !typed.trim() || readAddress(typed), t('handover.addressInvalid'))
    .transform(readAddress);
  const form = useForm({
    resolver: zodResolver(z.object({ address })),
    values: { address: useSettings().serverUrl ?? '' },
  });

  const test = useMutation({
    mutationFn: (typed: string | null) => serverAt(typed ?? config.serverUrl, network, unwatched).check(),
  });
  const startTest = useAction(form.handleSubmit(({ address }) => test.mutate(address)));
  const save = useAction(
    form.handleSubmit(async ({ address }) => {
      await updatePreference(store, SETTINGS, (saved) => ({ ...saved, serverUrl: address }));
      form.reset({ address: address ?? '' });
      toast(t('handover.addressSaved'));
    }),
  );

  const defaultHint = config.serverUrl && t('handover.addressDefault', { address: config.serverUrl });
  return (
    <Section title={t('handover.server')}>
      <FormField
        control={form.control}
        name="address"
        label={t('handover.address')}
        hint={[t('handover.addressHint'), defaultHint].filter(Boolean).join(' ')}
        placeholder={config.serverUrl ?? undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChange={test.reset}
        onSubmitEditing={() => save()}
      />
      {test.isSuccess && <Notice tone="ok" title={t('handover.reachable')} />}
      <FailureNotice error={test.error} />
      <Row wrap>
        <Button grow label={t('handover.test')} busy={test.isPending} onPress={startTest} />
        <Button grow label={t('handover.saveAddress')} disabled={!form.formState.isDirty} onPress={save} />
      </Row>
    </Section>
  );
}
