import { memo } from 'react';
import { nominalOf, reportDotOf, type Door } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import { deviatingFindings } from '../../domain/measuring/settle';
import type { Order } from '../../domain/order/order';
import { useWording } from '../../hooks/settings';
import { Column, Row } from '../../ui/layout';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  door: Door;
  order: Order;
  inConflict: boolean;
  onPress: (doorId: string) => void;
}

export const DoorRow = memo(function DoorRow({ door, order, inConflict, onPress }: Props) {
  const { t, size, deviation, doorName } = useWording();
  const styles = useStyles();
  const nominal = nominalOf(door);
  const assessment = assess(door, order);
  const place = [nominal.room, nominal.floor, nominal.type].filter(Boolean).join(' · ');
  const remarks = [
    inConflict && t('door.conflict'),
    ...deviatingFindings(door, order).map(({ dimension, deviationMm }) => deviation(dimension, deviationMm ?? 0)),
    assessment.acceptedReason && t('door.accepted'),
    assessment.incomplete && t('door.incomplete'),
    door.obstacle && t(`door.obstacle.${door.obstacle}`),
    door.recheck && t(`door.recheck.${door.recheck}`),
  ].filter(Boolean);

  return (
    <Touchable aria-label={doorName(door, assessment)} onPress={() => onPress(door.id)} style={styles.row}>
      <StatusMark status={assessment.status} dot={reportDotOf(door)} />
      <Column grow>
        <Row wrap gap="none" justify="space-between">
          <Text variant="figure" style={styles.number}>
            {door.number}
          </Text>
          <Text variant="small">{size(nominal)}</Text>
        </Row>
        {Boolean(place) && (
          <Text variant="small" colour="muted" numberOfLines={1}>
            {place}
          </Text>
        )}
        {remarks.length > 0 && (
          <Text variant="smallStrong" colour={inConflict || assessment.status === 'error' ? 'error' : 'warning'}>
            {remarks.join(' · ')}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles(({ line }) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    paddingRight: space.m,
    borderBottomWidth: 1,
    borderColor: line,
  },
  number: { marginRight: space.s },
}));
