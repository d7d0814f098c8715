import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requireFile } from '../../data/order-files';
import { writeToOutbox, exportFileName } from '../../exports/outbox';
import { fileNameSchema } from '../../domain/order/files';
import { useServices } from '../../hooks/services';
import type { Bytes, FileStore, LocalFile } from '../../ports';
import { Button } from '../../ui/Button';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/use-action';
import type { ScreenProps } from '../shell/routes';

const PIECE_BYTES = 4 * 1024 * 1024;

async function* piecesOf(files: FileStore, file: LocalFile): AsyncIterable<Bytes> {
  for (let start = 0; start < file.size; start += PIECE_BYTES)
    yield await files.read(file, { start, end: Math.min(file.size, start + PIECE_BYTES) });
}

export function PdfScreen({ route }: ScreenProps<'Pdf'>) {
  const { t } = useTranslation();
  const { files, exchange, store, PdfView } = useServices();
  const { folder, name, title } = route.params;
  const [unviewable, setUnviewable] = useState(false);
  const onError = useCallback(() => setUnviewable(true), []);
  const { data: file } = useQuery({
    queryKey: ['pdf', folder, name],
    queryFn: () => requireFile(files, folder, name),
    gcTime: 0,
    throwOnError: true,
  });

  const share = useAction(async (stored: LocalFile) => {
    // A plan is stored under its hash, which would tell the recipient nothing.
    const readableName = exportFileName([title.replace(/\.pdf$/i, '')], store.now(), 'pdf');
    const isHashed = fileNameSchema.safeParse(name).success;
    const named = isHashed ? await writeToOutbox(files, readableName, piecesOf(files, stored)) : stored;
    await exchange.share(named, 'application/pdf');
  });

  return (
    <Screen
      title={title}
      footer={
        file && (
          <Button grow kind="primary" icon="share-variant" label={t('viewer.share')} onPress={() => share(file)} />
        )
      }
    >
      {!file && <Loading />}
      {file && !unviewable && <PdfView uri={file.uri} title={title} onError={onError} />}
      {unviewable && <EmptyState title={t('viewer.noPreviewTitle')} message={t('viewer.noPreviewMessage')} />}
    </Screen>
  );
}
