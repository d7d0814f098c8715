import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attachmentsOf } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { AddButtons } from './AddButtons';
import { AttachmentRow } from './AttachmentRow';

/** The rows are part of a scrolling page, so of hundreds only the latest are drawn at first. */
const AT_A_TIME = 12;

/** The notes and photos of a door or, for null, of the order, the latest first. */
export function Attachments({ state, doorId }: { state: OrderState; doorId: string | null }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_A_TIME);
  const all = attachmentsOf(state, doorId);
  const ofDoor = doorId !== null;
  const shared = { orderId: state.order.id, gloved: ofDoor };
  return (
    <Section rows title={t(ofDoor ? 'attachments.ofDoor' : 'attachments.general')}>
      <AddButtons {...shared} doorId={doorId} />
      {all.length === 0 && !ofDoor && <ListRow colour="muted" title={t('attachments.generalHint')} />}
      {all
        .slice(-shown)
        .reverse()
        .map((attachment) => (
          <AttachmentRow key={attachment.id} {...shared} attachment={attachment} />
        ))}
      {all.length > shown && (
        <Button
          kind="quiet"
          label={t('attachments.showEarlier', { total: all.length - shown })}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Section>
  );
}
