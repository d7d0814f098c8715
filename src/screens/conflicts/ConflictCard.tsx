import type { Mark } from '../../domain/attachments/attachment';
import type { Conflict } from '../../domain/merge/change';
import { choose } from '../../domain/merge/choices';
import type { OrderState } from '../../domain/order/state';
import { pinOwners, type Spot } from '../../domain/plans/pin';
import { useEdit } from '../../hooks/order';
import { useWording } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../attachments/MarkedPhoto';
import { PlanCrop } from '../plan/PlanCrop';
import { useStack } from '../shell/routes';
import { Card, CardOption } from './Card';
import { describeConflict } from './describe';

/** Where words are not enough: a pin on its plan, marks on their photo. */
function Picture({
  state,
  conflict: { entityId, field },
  value,
}: {
  state: OrderState;
  conflict: Conflict;
  value: unknown;
}) {
  const orderId = state.order.id;
  const plan = field === 'placed' && state.plans.get(pinOwners(entityId).planId);
  if (plan && value) return <PlanCrop orderId={orderId} plan={plan} spot={value as Spot} />;
  const photo = field === 'marks' && state.attachments.get(entityId)?.photo;
  return photo && <Thumbnail orderId={orderId} photo={photo} marks={value as Mark[] | undefined} />;
}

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
          <Picture state={state} conflict={conflict} value={value} />
        </CardOption>
      ))}
    </Card>
  );
}
