import { View } from 'react-native';
import type { OrderSummary } from '../../data/order-list';
import { useWording } from '../../hooks/settings';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { CORNER, space, TARGET, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useStack } from '../shell/routes';
import { OrderMenu } from './OrderMenu';

const STATUS_TONES = { draft: undefined, ready: undefined, inProgress: 'blue', done: 'ok' } as const;

export function OrderCard({
  summary: { order, status, doorCount, percent, unsent, updatedAt },
}: {
  summary: OrderSummary;
}) {
  const { t, date } = useWording();
  const navigation = useStack();
  const styles = useStyles();
  const measured = t('orders.percentMeasured', { percent });
  return (
    <View>
      <Touchable onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.card}>
        <Column style={styles.names}>
          <Text variant="heading">{order.name}</Text>
          <Text colour="muted">{[order.siteLabel, date(updatedAt)].filter(Boolean).join(' · ')}</Text>
        </Column>
        <Row wrap>
          <Badge tone={STATUS_TONES[status]} label={t(`orders.status.${status}`)} />
          {unsent && status !== 'draft' && <Badge tone="warning" label={t('orders.unsent')} />}
        </Row>
        <Column gap="xs">
          <Row wrap justify="space-between">
            <Text variant="figure">{t('door.count', { count: doorCount })}</Text>
            <Text variant="figure">{measured}</Text>
          </Row>
          <ProgressBar label={measured} fraction={percent / 100} />
        </Column>
      </Touchable>
      <View style={styles.menu}>
        <OrderMenu order={order} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  card: { padding: space.l, gap: space.m, borderWidth: 1, borderColor: ink, borderRadius: CORNER },
  names: { paddingRight: TARGET - space.m },
  menu: { position: 'absolute', top: space.xs, right: space.xs },
}));
