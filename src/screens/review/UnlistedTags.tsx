import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderState } from '../../domain/order/state';
import { listedFromPlan } from '../../domain/plans/size-check';
import type { OpenTag } from '../../domain/plans/suggestions';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { AddDoorDialog } from '../doors/AddDoorDialog';
import { PlanCrop } from '../plan/PlanCrop';
import { Card, CardList } from './CardList';
import { sheetName } from './sheet-name';

/** Doors that the plans have and the list lacks. */
export function UnlistedTags({ state, tags }: { state: OrderState; tags: OpenTag[] }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState<OpenTag | null>(null);
  return (
    <>
      {tags.length === 0 ? (
        <EmptyState title={t('review.allListedTitle')} message={t('review.allListedMessage')} />
      ) : (
        <CardList items={tags} keyOf={({ number }) => number}>
          {(tag) => (
            <Card number={tag.number} detail={sheetName(t, tag.plan, tag.hit.page)}>
              <PlanCrop orderId={state.order.id} plan={tag.plan} spot={tag.hit} height={148} />
              <Row justify="flex-end">
                <Button icon="plus" label={t('review.addAsDoor')} onPress={() => setAdding(tag)} />
              </Row>
            </Card>
          )}
        </CardList>
      )}
      {adding && (
        <AddDoorDialog
          state={state}
          values={{
            number: adding.number,
            ...(adding.hit.size && listedFromPlan(adding.hit.size, state.order.sizeBasis)),
          }}
          onClose={() => setAdding(null)}
        />
      )}
    </>
  );
}
