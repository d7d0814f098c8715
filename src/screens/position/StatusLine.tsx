import { nominalOf, reportDotOf } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import { useWording } from '../../hooks/settings';
import { Row } from '../../ui/layout';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import type { AtDoor } from './at-door';

/** The deviation badge, and the size that it is about. */
export function StatusLine({ state, door }: AtDoor) {
  const { t, status, size } = useWording();
  const assessment = assess(door, state.order);
  return (
    <Row wrap justify="space-between">
      <Row gap="xs" role="status" aria-label={t('position.status')}>
        <StatusMark status={assessment.status} dot={reportDotOf(door)} size={32} />
        <Text variant="strong" colour={assessment.status === 'unmeasured' ? 'muted' : assessment.status}>
          {status(assessment)}
        </Text>
      </Row>
      {state.order.sizeBasis.kind !== 'asListed' && (
        <Text variant="small" colour="muted">
          {t(`door.basis.${state.order.sizeBasis.kind}`)} {size(nominalOf(door))}
        </Text>
      )}
    </Row>
  );
}
