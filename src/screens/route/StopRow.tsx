import type { ReactNode } from 'react';
import { View } from 'react-native';
import { nominalOf, reportDotOf, type Door } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import type { OrderState } from '../../domain/order/state';
import { currentPlacements } from '../../domain/plans/placements';
import { useWording } from '../../hooks/settings';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

interface Props {
  state: OrderState;
  door: Door;
  /** Its number on the route, once there is one. */
  stop: number | null;
  onPress?: () => void;
  actions?: ReactNode;
}

export function StopRow({ state, door, stop, ...row }: Props) {
  const { t, doorName } = useWording();
  const styles = useStyles();
  const assessment = assess(door, state.order);
  const detail = [
    nominalOf(door).room,
    assessment.incomplete && t('door.incomplete'),
    !currentPlacements(state).has(door.id) && t('doors.filter.unplaced'),
  ];
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={doorName(door, assessment)}
        title={door.number}
        detail={detail.filter(Boolean).join(' · ')}
        leading={
          <Row gap="xs">
            {stop !== null && (
              <Text variant="figure" colour="blue" style={styles.stop}>
                {stop}
              </Text>
            )}
            <StatusMark status={assessment.status} dot={reportDotOf(door)} size={32} />
          </Row>
        }
        {...row}
      />
    </View>
  );
}

const useStyles = themedStyles(({ paper, line }) => ({
  row: { backgroundColor: paper, borderBottomWidth: 1, borderColor: line },
  stop: { minWidth: 22, textAlign: 'right' },
}));
