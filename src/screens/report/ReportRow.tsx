import { memo } from 'react';
import type { Attachment } from '../../domain/attachments/attachment';
import { nominalOf, reportDotOf, type Door } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import type { Order } from '../../domain/order/order';
import { useWording } from '../../hooks/settings';
import { Column } from '../../ui/layout';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../attachments/MarkedPhoto';
import { useStack } from '../shell/routes';

interface Props {
  order: Order;
  door: Door;
  attachments: readonly Attachment[];
}

export const ReportRow = memo(function ReportRow({ order, door, attachments }: Props) {
  const { t, doorName } = useWording();
  const styles = useStyles();
  const navigation = useStack();
  const assessment = assess(door, order);
  const { room, floor } = nominalOf(door);
  const photos = attachments.filter(({ photo }) => photo);
  const notes = attachments.filter(({ photo }) => !photo);
  const leftOut = attachments.filter(({ inReport }) => !inReport);
  const [cover] = photos;

  const place = [room, floor, door.dropped && t('door.dropped')].filter(Boolean).join(' · ');
  const words = [door.reported && door.reportText, notes[0]?.text, cover?.text].find(Boolean);
  const counts = [
    photos.length > 0 && t('report.photos', { count: photos.length }),
    notes.length > 0 && t('report.notes', { count: notes.length }),
    leftOut.length > 0 && t('report.leftOut', { total: leftOut.length }),
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[doorName(door, assessment), ...counts, words].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Position', { orderId: order.id, doorId: door.id })}
      style={styles.row}
    >
      <StatusMark status={assessment.status} dot={reportDotOf(door)} />
      <Column grow>
        <Text variant="figure">{door.number}</Text>
        {Boolean(place) && (
          <Text variant="small" colour="muted" numberOfLines={1}>
            {place}
          </Text>
        )}
        {Boolean(words) && <Text numberOfLines={3}>{words}</Text>}
        {counts.length > 0 && (
          <Text variant="small" colour="muted">
            {counts.join(' · ')}
          </Text>
        )}
      </Column>
      {cover?.photo && <Thumbnail orderId={order.id} photo={cover.photo} marks={cover.marks} />}
    </Touchable>
  );
});

const useStyles = themedStyles(({ line }) => ({
  row: { minHeight: 62, flexDirection: 'row', gap: space.s, padding: space.s, borderBottomWidth: 1, borderColor: line },
}));
