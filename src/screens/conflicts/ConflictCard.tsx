import type { Conflict } from '../../domain/merge/change';
import { choose } from '../../domain/merge/choices';
import type { OrderState } from '../../domain/order/state';
import { useEdit } from '../../hooks/order';
import { useWording } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useStack } from '../shell/routes';
import { Card, CardOption } from './Card';
import { describeConflict } from './describe';

export function ConflictCard({ state, conflict }: { state: OrderState; conflict: Conflict }) {
  const wording = useWording();
  const { t, moment } = wording;
  const navigation = useStack();
  const orderId = state.order.id;
  const edit = useEdit(orderId);
  const { door, subject, label, options } = describeConflict(wording, state, conflict);
  const openDoor = door && (
    <Button
      kind="quiet"
      label={t('conflicts.openDoor')}
      onPress={() => navigation.navigate('Position', { orderId, doorId: door.id })}
    />
  );
  return (
    <Card subject={subject} label={label} action={openDoor}>
      {options.map(({ value, at, text }, index) => (
        <CardOption key={index}>
          <Row gap="m">
            <Column grow>
              <Text variant="strong">{text}</Text>
              <Text variant="small" colour="muted">
                {[moment(at), index === 0 && t('conflicts.shownNow')].filter(Boolean).join(' · ')}
              </Text>
            </Column>
            <Button
              label={t('conflicts.keep')}
              name={t('conflicts.keepValue', { value: text })}
              onPress={() => edit((now) => choose(now, conflict, value))}
            />
          </Row>
        </CardOption>
      ))}
    </Card>
  );
}
