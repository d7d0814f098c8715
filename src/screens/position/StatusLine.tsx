import { nominalOf, reportDotOf } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import { useWording } from '../../hooks/settings';
import { IconButton } from '../../ui/Button';
import { Column, Row, Rule } from '../../ui/layout';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import type { AtDoor } from './at-door';

/** The deviation badge and Undo, which stay in view. */
export function StatusLine({ state: { order }, door, visit, canUndo }: AtDoor & { canUndo: boolean }) {
  const { t, status, size } = useWording();
  const undo = useAction(visit.undo);
  const assessment = assess(door, order);
  return (
    <>
      <Row gap="xs" style={{ paddingHorizontal: space.s }}>
        <StatusMark status={assessment.status} dot={reportDotOf(door)} size={32} />
        <Column grow>
          <Column role="status" aria-live="polite" aria-label={t('position.status')}>
            <Text variant="strong" colour={assessment.status === 'unmeasured' ? 'muted' : assessment.status}>
              {status(assessment)}
            </Text>
          </Column>
          {order.sizeBasis.kind !== 'asListed' && (
            <Text variant="small" colour="muted">
              {t(`door.basis.${order.sizeBasis.kind}`)} {size(nominalOf(door))}
            </Text>
          )}
        </Column>
        <IconButton gloved icon="undo" label={t('position.undo')} disabled={!canUndo} onPress={undo} />
      </Row>
      <Rule />
    </>
  );
}
