import type { Mark } from '../../domain/attachments/attachment';
import type { Conflict } from '../../domain/merge/change';
import type { OrderState } from '../../domain/order/state';
import { pinOwners, type Spot } from '../../domain/plans/pin';
import { useWording } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../attachments/MarkedPhoto';
import { PlanCrop } from '../plan/PlanCrop';
import { useStack } from '../shell/routes';
import { Card, CardOption } from './Card';
import { describeConflict } from './describe';

interface Subject {
  state: OrderState;
  conflict: Conflict;
}

/** Where words are not enough: a pin on its plan, marks on their photo. */
function Picture({ state, conflict: { entityId, field }, value }: Subject & { value: unknown }) {
  const orderId = state.order.id;
  const plan = field === 'placed' && state.plans.get(pinOwners(entityId).planId);
  if (plan && value) return <PlanCrop orderId={orderId} plan={plan} spot={value as Spot} />;
  const photo = field === 'marks' && state.attachments.get(entityId)?.photo;
  return photo && <Thumbnail orderId={orderId} photo={photo} marks={value as Mark[] | undefined} />;
}

/** Which photo or note is meant, unless the values show that. */
function WhichAttachment({ state, conflict: { kind, entityId, field } }: Subject) {
  const attachment = kind === 'attachment' && state.attachments.get(entityId);
  if (!attachment || field === (attachment.photo ? 'marks' : 'text')) return null;
  const { photo, marks, text } = attachment;
  return (
    <CardOption>
      {photo ? (
        <Thumbnail orderId={state.order.id} photo={photo} marks={marks} />
      ) : (
        <Text numberOfLines={3}>{text}</Text>
      )}
    </CardOption>
  );
}

interface Props extends Subject {
  keptIndex?: number;
  onKeep: (index: number) => void;
}

export function ConflictCard({ state, conflict, keptIndex, onKeep }: Props) {
  const { t, moment, language } = useWording();
  const navigation = useStack();
  const { door, subject, label, options } = describeConflict(language, state, conflict);
  const openDoor = door && (
    <Button
      kind="quiet"
      label={t('conflicts.openDoor')}
      onPress={() => navigation.navigate('Position', { orderId: state.order.id, doorId: door.id })}
    />
  );
  return (
    <Card subject={subject} label={label} action={openDoor}>
      <WhichAttachment state={state} conflict={conflict} />
      {options.map(({ value, at, text }, index) => {
        const kept = index === keptIndex;
        const verb = t(kept ? 'conflicts.kept' : 'conflicts.keep');
        return (
          <CardOption key={index}>
            <Row gap="m">
              <Column grow>
                <Text variant="strong">{text}</Text>
                <Text variant="small" colour="muted">
                  {moment(at)}
                </Text>
              </Column>
              <Button
                kind={kept ? 'primary' : 'outline'}
                icon={kept ? 'check' : undefined}
                label={verb}
                name={`${verb} ${text}`}
                onPress={() => onKeep(index)}
              />
            </Row>
            <Picture state={state} conflict={conflict} value={value} />
          </CardOption>
        );
      })}
    </Card>
  );
}
