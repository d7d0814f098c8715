import { useTranslation } from 'react-i18next';
import type { Door } from '../../domain/doors/door';
import type { OrderState } from '../../domain/order/state';
import { settlePin } from '../../domain/plans/place-pin';
import type { OpenTag } from '../../domain/plans/suggestions';
import { useEdit } from '../../hooks/order';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useWide } from '../../ui/theme';
import { PlanCrop } from '../plan/PlanCrop';
import { useStack } from '../shell/routes';
import { CardList, DoorCard } from './CardList';
import { sheetName } from './sheet-name';

interface Props {
  state: OrderState;
  doors: readonly Door[];
  /** By door number. */
  nearMisses: ReadonlyMap<string, OpenTag[]>;
}

/** The doors without a pin, those first for which a plan has a similar number. */
export function UnplacedDoors({ state, doors, nearMisses }: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const orderId = state.order.id;
  const edit = useEdit(orderId);
  const Action = useWide() ? Button : IconButton;
  const items = doors
    .map((door) => ({ door, tags: nearMisses.get(door.number) ?? [] }))
    .sort((a, b) => Math.sign(b.tags.length) - Math.sign(a.tags.length));

  if (items.length === 0)
    return <EmptyState title={t('review.allPlacedTitle')} message={t('review.allPlacedMessage')} />;
  return (
    <CardList items={items} keyOf={({ door }) => door.id}>
      {({ door, tags }) => (
        <DoorCard
          door={door}
          action={
            <Action
              kind="quiet"
              icon="map-marker-plus-outline"
              label={t('review.placeManually')}
              onPress={() => navigation.navigate('Plan', { orderId, doorId: door.id })}
            />
          }
        >
          {tags.length > 0 &&
            tags.map(({ plan, hit, number }, index) => (
              <Column key={index} gap="s">
                <PlanCrop orderId={orderId} plan={plan} spot={hit} height={148} />
                <Row>
                  <Column grow>
                    <Text>{t('review.nearMiss', { number })}</Text>
                    <Text variant="small" colour="muted">
                      {sheetName(t, plan, hit.page)}
                    </Text>
                  </Column>
                  <Button
                    label={t('review.pinHere')}
                    onPress={() => edit((latest) => settlePin(latest, door.id, { ...hit, planId: plan.id }))}
                  />
                </Row>
              </Column>
            ))}
        </DoorCard>
      )}
    </CardList>
  );
}
