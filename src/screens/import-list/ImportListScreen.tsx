import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCodeOf } from '../../domain/errors';
import type { OrderState } from '../../domain/order/state';
import { useServices } from '../../hooks/services';
import { previewList } from '../../lists/preview-list';
import type { ListChoices } from '../../lists/read-list';
import type { LocalFile } from '../../ports';
import { Button } from '../../ui/Button';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/use-action';
import { OnDroppedFile } from '../shell/OnDroppedFile';
import type { OrderScreenProps } from '../shell/routes';
import { ImportSteps } from './ImportSteps';

export function ImportListScreen({ state, route, navigation }: OrderScreenProps<'ImportList'>) {
  const { t } = useTranslation();
  const { exchange } = useServices();
  const { orderId, ...file } = route.params;
  const pickOther = useAction(async () => {
    const other = await exchange.pick('doorList');
    if (other) navigation.setParams(other);
  });
  return (
    <Screen title={t('listImport.title')} subtitle={file.name}>
      <FileImport key={file.uri} state={state} file={file} onPickOther={pickOther} />
      <OnDroppedFile take={(dropped) => navigation.setParams(dropped)} />
    </Screen>
  );
}

function FileImport({ state, file, onPickOther }: { state: OrderState; file: LocalFile; onPickOther: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const [choices, setChoices] = useState<ListChoices>({});
  const { data, error, isPlaceholderData } = useQuery({
    queryKey: ['list preview', file.uri, choices],
    queryFn: ({ signal }) => previewList(services, file, choices, { signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (error)
    return (
      <EmptyState title={t('listImport.cannotRead')} message={t(`errors.${errorCodeOf(error)}`)}>
        <Button kind="primary" icon="file-outline" label={t('listImport.otherFile')} onPress={onPickOther} />
      </EmptyState>
    );
  if (!data) return <Loading />;
  return (
    <ImportSteps
      state={state}
      preview={data}
      choices={choices}
      rereading={isPlaceholderData}
      onChoose={setChoices}
      onPickOther={onPickOther}
    />
  );
}
