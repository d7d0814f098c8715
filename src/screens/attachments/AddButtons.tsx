import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { editOrder } from '../../data/write-order';
import { attach } from '../../domain/attachments/edit';
import { unwatched, type Task } from '../../domain/task';
import { useServices } from '../../hooks/services';
import { addPhotos, pickPhotos, type PhotoTarget } from '../../photos/add-photos';
import type { PhotoSource } from '../../photos/camera';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useRunTask } from '../../ui/tasks';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { NoteDialog } from './NoteDialog';

export const AddButtons = memo(function AddButtons({ gloved, ...target }: PhotoTarget & { gloved: boolean }) {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = services;
  const runTask = useRunTask();
  const toast = useToast();
  const [writing, setWriting] = useState(false);
  const [saving, setSaving] = useState<PhotoSource | null>(null);

  const addFrom = useAction(async (source: PhotoSource) => {
    const uris = await pickPhotos(services, target, source);
    const add = (task: Task) => addPhotos(services, target, uris, task).finally(() => setSaving(null));
    setSaving(source);
    // One photo takes a moment, and a dialog would turn the meter's readings away meanwhile.
    const { unreadable } = await (uris.length > 1 ? runTask(t('attachments.saving'), add) : add(unwatched));
    if (unreadable > 0) toast(t('attachments.unreadable', { count: unreadable }), 'failure');
  });
  const addNote = ({ text }: { text: string }) =>
    editOrder(store, target.orderId, (state) =>
      attach(state, { id: store.newId(), createdAt: store.now(), doorId: target.doorId, text }),
    );
  const from = (source: PhotoSource) => ({ busy: saving === source, onPress: () => addFrom(source) });

  return (
    <Row wrap pad="s">
      <Button grow gloved={gloved} icon="camera-outline" label={t('attachments.takePhoto')} {...from('camera')} />
      <Button grow gloved={gloved} icon="image-outline" label={t('attachments.choosePhoto')} {...from('library')} />
      <Button grow gloved={gloved} icon="text" label={t('attachments.addNote')} onPress={() => setWriting(true)} />
      {writing && <NoteDialog title={t('attachments.addNote')} onSubmit={addNote} onClose={() => setWriting(false)} />}
    </Row>
  );
});
