import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Attachment, Photo } from '../../domain/attachments/attachment';
import { changeAttachment } from '../../domain/attachments/edit';
import { useEdit } from '../../hooks/order';
import { useWording } from '../../hooks/settings';
import { IconButton } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Icon, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Page, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { InReportToggle } from '../attachments/AttachmentRow';
import { DraftField } from '../attachments/DraftField';
import { useDeleteAttachment } from '../attachments/use-delete-attachment';
import type { OrderScreenProps } from '../shell/routes';
import { DrawingBoard, type Tool } from './DrawingBoard';

const TOOLS: [Tool, IconName][] = [
  ['arrow', 'arrow-top-right'],
  ['pen', 'draw'],
  ['original', 'image-outline'],
];

type Props = OrderScreenProps<'Photo'>;

function MarkUp({ state, navigation, attachment, photo }: Props & { attachment: Attachment; photo: Photo }) {
  const { t, moment } = useWording();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const sideways = width > height && width >= 640;
  const orderId = state.order.id;
  const { id, doorId, createdAt, marks, text } = attachment;
  const edit = useEdit(orderId);
  const deletion = useDeleteAttachment(orderId, attachment, () => navigation.goBack());
  const [tool, setTool] = useState<Tool>('arrow');
  const undo = () => edit((now) => changeAttachment(now, id, (saved) => ({ marks: saved.marks?.slice(0, -1) })));
  // iOS would take a stroke to the right for "back".
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const options = TOOLS.map(([value, icon]) => ({
    value,
    label: t(`attachments.tools.${value}`),
    picture: <Icon name={icon} colour={value === tool ? 'blue' : 'ink'} />,
  }));

  return (
    <Screen
      title={t('attachments.photo')}
      subtitle={[doorId && state.doors.get(doorId)?.number, moment(createdAt)].filter(Boolean).join(' · ')}
      actions={<IconButton {...deletion} />}
    >
      <View style={[styles.fill, sideways && styles.sideways]}>
        <DrawingBoard orderId={orderId} attachment={attachment} photo={photo} tool={tool} />
        <Page style={[styles.controls, sideways ? styles.beside : styles.below]} contentContainerStyle={styles.content}>
          <Row>
            <Column grow>
              <Choice
                gloved
                hideLabel
                label={t('attachments.tool')}
                options={options}
                value={tool}
                onChange={setTool}
              />
            </Column>
            <IconButton
              gloved
              kind="outline"
              icon="undo"
              label={t('attachments.undo')}
              disabled={!marks?.length || tool === 'original'}
              onPress={undo}
            />
          </Row>
          <Text variant="small" colour="muted">
            {t(`attachments.hints.${tool}`)}
          </Text>
          <DraftField
            key={id}
            orderId={orderId}
            kind="attachment"
            entityId={id}
            label={t('attachments.caption')}
            saved={text}
          />
          <InReportToggle orderId={orderId} attachment={attachment} />
        </Page>
      </View>
    </Screen>
  );
}

export function PhotoScreen(props: Props) {
  const { t } = useTranslation();
  const attachment = props.state.attachments.get(props.route.params.attachmentId);
  return attachment?.photo ? (
    <MarkUp {...props} attachment={attachment} photo={attachment.photo} />
  ) : (
    <Screen title={t('attachments.photo')}>
      <EmptyState title={t('attachments.goneTitle')} message={t('attachments.goneMessage')} />
    </Screen>
  );
}

const useStyles = themedStyles(({ line }) => ({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  controls: { flexGrow: 0, borderColor: line },
  beside: { width: 340, borderLeftWidth: 1 },
  below: { borderTopWidth: 1 },
  content: { padding: space.m, paddingBottom: 0, gap: space.s },
}));
