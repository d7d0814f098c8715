import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderState } from '../../domain/order/state';
import { settlePin } from '../../domain/plans/place-pin';
import { questionsOf, type ReviewItem } from '../../domain/plans/questions';
import { useEdit } from '../../hooks/order';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Footer } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CardList, DoorCard } from './CardList';
import { PlaceChoice } from './PlaceChoice';
import { ShowOnPlan } from './ShowOnPlan';

/** The pins that wait for the user's word, each with its likeliest place chosen already. */
export function Questions({ state, items }: { state: OrderState; items: ReviewItem[] }) {
  const { t } = useTranslation();
  const orderId = state.order.id;
  const edit = useEdit(orderId);
  const [choices, setChoices] = useState<ReadonlyMap<string, number>>(new Map());
  const confirm = (confirmed: ReviewItem[]) =>
    edit((latest) =>
      confirmed.flatMap(({ door, options }) => {
        const chosen = options[choices.get(door.id) ?? 0];
        // An answer that was given a moment ago may not have left the list yet.
        return chosen && questionsOf(latest).has(door.id)
          ? settlePin(latest, door.id, { ...chosen.hit, planId: chosen.plan.id })
          : [];
      }),
    );

  if (items.length === 0)
    return <EmptyState title={t('review.noQuestionsTitle')} message={t('review.noQuestionsMessage')} />;
  return (
    <>
      <CardList items={items} keyOf={({ door }) => door.id}>
        {(item) => (
          <DoorCard door={item.door} action={<ShowOnPlan orderId={orderId} doorId={item.door.id} />}>
            <Text>{t(`review.reason.${item.reason}`, { times: item.options.length })}</Text>
            <PlaceChoice
              key={item.door.id}
              orderId={orderId}
              label={t('review.placesOf', { number: item.door.number })}
              options={item.options}
              value={choices.get(item.door.id) ?? 0}
              onChange={(index) => setChoices(new Map(choices).set(item.door.id, index))}
            />
            <Row wrap justify="flex-end">
              <Button
                kind="quiet"
                label={t('review.notHere')}
                onPress={() => edit((latest) => settlePin(latest, item.door.id, null))}
              />
              <Button icon="check" label={t('review.confirm')} onPress={() => confirm([item])} />
            </Row>
          </DoorCard>
        )}
      </CardList>
      <Footer>
        <Button grow kind="primary" icon="check-all" label={t('review.confirmAll')} onPress={() => confirm(items)} />
      </Footer>
    </>
  );
}
