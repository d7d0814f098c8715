import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderState } from '../../domain/order/state';
import { neighboursOf } from '../../domain/route/walks';
import { useSettings } from '../../hooks/settings';
import { Button, IconButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Footer } from '../../ui/Screen';
import { useStack } from '../shell/routes';

/** Previous and Next, along the route. */
export function Steps({ state, doorId, onGo }: { state: OrderState; doorId: string; onGo: (doorId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { skipFinished } = useSettings();
  // A reading here changes no other door, so the whole order's sequence can wait until it is shown.
  const { previous, next } = neighboursOf(useDeferredValue(state), doorId, { skipFinished });
  const leave = () => navigation.popTo('Order', { orderId: state.order.id }, { merge: true });
  return (
    <Footer>
      <IconButton
        gloved
        kind="outline"
        icon="chevron-left"
        label={t('position.previous')}
        disabled={!previous}
        onPress={() => onGo(previous?.id ?? doorId)}
      />
      <Column grow>
        <Button
          gloved
          kind="primary"
          label={next ? t('position.next', { number: next.number }) : t('position.finish')}
          onPress={next ? () => onGo(next.id) : leave}
        />
      </Column>
    </Footer>
  );
}
