import { useTranslation } from 'react-i18next';
import { reportDotOf, type Door } from '../../domain/doors/door';
import { put } from '../../domain/merge/edit';
import { requireDoor } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { useEdit } from '../../hooks/order';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Toggle } from '../../ui/Toggle';
import { DraftField } from '../attachments/DraftField';

/** A door's report toggle, issue flag and text. */
export function DoorReport({ state, door }: { state: OrderState; door: Door }) {
  const { t } = useTranslation();
  const orderId = state.order.id;
  const edit = useEdit(orderId);
  const dot = reportDotOf(door);
  const flag = (field: 'reported' | 'reportIssue') => ({
    value: Boolean(door[field]),
    onChange: (on: boolean) => edit((now) => [put('door', requireDoor(now, door.id).id, { [field]: on })]),
  });
  const badge = dot && (
    <Column pad="xs">
      <Badge label={t(`door.dot.${dot}`)} tone={dot === 'issue' ? 'error' : 'blue'} />
    </Column>
  );

  return (
    <Section title={t('report.title')} action={badge}>
      <Column>
        <Toggle
          gloved
          label={t('report.reported')}
          detail={!door.reported && door.reportText ? t('report.textKept') : undefined}
          {...flag('reported')}
        />
        {door.reported && <Toggle gloved label={t('report.issue')} {...flag('reportIssue')} />}
      </Column>
      {door.reported && (
        <DraftField
          key={door.id}
          orderId={orderId}
          kind="door"
          entityId={door.id}
          label={t('report.text')}
          saved={door.reportText}
          multiline
        />
      )}
    </Section>
  );
}
