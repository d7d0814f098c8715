import { memo, useState } from 'react';
import { editOrder } from '../../data/write-order';
import type { Attachment } from '../../domain/attachments/attachment';
import { changeAttachment } from '../../domain/attachments/edit';
import { useEdit } from '../../hooks/order';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { Touchable } from '../../ui/Touchable';
import { useStack } from '../shell/routes';
import { Thumbnail } from './MarkedPhoto';
import { NoteDialog } from './NoteDialog';
import { useDeleteAttachment } from './use-delete-attachment';

interface Props {
  orderId: string;
  attachment: Attachment;
  gloved?: boolean;
}

export function InReportToggle({ orderId, attachment, gloved }: Props) {
  const { t } = useWording();
  const edit = useEdit(orderId);
  return (
    <Toggle
      gloved={gloved}
      label={t('attachments.inReport')}
      value={attachment.inReport}
      onChange={(inReport) => edit((state) => changeAttachment(state, attachment.id, () => ({ inReport })))}
    />
  );
}

export const AttachmentRow = memo(function AttachmentRow({ orderId, attachment, gloved }: Props) {
  const { t, moment } = useWording();
  const navigation = useStack();
  const { store } = useServices();
  const { id, photo, marks, text, createdAt } = attachment;
  const [editing, setEditing] = useState(false);
  const deletion = useDeleteAttachment(orderId, attachment);
  const open = () => (photo ? navigation.navigate('Photo', { orderId, attachmentId: id }) : setEditing(true));
  const words = text ?? t('attachments.photo');

  return (
    <Column role="group" aria-label={words}>
      <Touchable aria-label={`${t(photo ? 'attachments.openPhoto' : 'attachments.editNote')}: ${words}`} onPress={open}>
        <Row gap="m" pad="m" align="flex-start" style={{ paddingBottom: space.xs }}>
          {photo && <Thumbnail orderId={orderId} photo={photo} marks={marks} />}
          <Column grow>
            <Text numberOfLines={photo ? 3 : 8}>{words}</Text>
            <Text variant="small" colour="muted">
              {moment(createdAt)}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row gap="none" style={{ paddingLeft: space.m }}>
        <InReportToggle orderId={orderId} attachment={attachment} gloved={gloved} />
        <Column grow />
        <IconButton
          gloved={gloved}
          icon="pencil-outline"
          label={t(photo ? 'attachments.editPhoto' : 'attachments.editNote')}
          onPress={open}
        />
        <IconButton gloved={gloved} {...deletion} />
      </Row>
      {editing && (
        <NoteDialog
          title={t('attachments.editNote')}
          text={text}
          onSubmit={(note) => editOrder(store, orderId, (state) => changeAttachment(state, id, () => note))}
          onClose={() => setEditing(false)}
        />
      )}
    </Column>
  );
});
