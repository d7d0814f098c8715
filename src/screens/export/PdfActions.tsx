import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../domain/task';
import { OUTBOX } from '../../exports/outbox';
import { useServices } from '../../hooks/services';
import type { LocalFile } from '../../ports';
import { Button, IconButton } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Footer } from '../../ui/Screen';
import { useRunTask } from '../../ui/tasks';
import { useAction } from '../../ui/use-action';
import { useStack } from '../shell/routes';

interface Props {
  title: string;
  disabled: boolean;
  create: (task: Task) => Promise<LocalFile[]>;
}

/** Makes the PDF, then shows or shares it. One that comes in parts is offered part by part. */
export function PdfActions({ title, disabled, create }: Props) {
  const { t } = useTranslation();
  const { exchange } = useServices();
  const navigation = useStack();
  const runTask = useRunTask();
  const focused = useIsFocused();
  const [parts, setParts] = useState<LocalFile[]>([]);

  const preview = ({ name }: LocalFile) => navigation.navigate('Pdf', { folder: OUTBOX, name, title });
  const share = useAction((file: LocalFile) => exchange.share(file, 'application/pdf'));
  const createAnd = useAction(async (open: (file: LocalFile) => void) => {
    const files = await runTask(t('exports.working'), create);
    if (files[0] && files.length === 1) open(files[0]);
    else setParts(files);
  });

  return (
    <Footer>
      <Button
        grow
        icon="eye-outline"
        label={t('exports.preview')}
        disabled={disabled}
        onPress={() => createAnd(preview)}
      />
      <Button
        grow
        kind="primary"
        icon="share-variant"
        label={t('exports.share')}
        disabled={disabled}
        onPress={() => createAnd(share)}
      />
      {focused && parts.length > 0 && (
        <Dialog rows title={t('exports.partsReady', { count: parts.length })} onClose={() => setParts([])}>
          {parts.map((file, index) => {
            const part = t('pdf.part', { part: index + 1 });
            return (
              <ListRow
                key={file.name}
                title={part}
                detail={t('exports.megabytes', { size: Math.ceil(file.size / 1e6) })}
                actions={
                  <>
                    <IconButton
                      icon="eye-outline"
                      label={`${t('exports.preview')}: ${part}`}
                      onPress={() => preview(file)}
                    />
                    <IconButton
                      icon="share-variant"
                      label={`${t('exports.share')}: ${part}`}
                      onPress={() => share(file)}
                    />
                  </>
                }
              />
            );
          })}
        </Dialog>
      )}
    </Footer>
  );
}
