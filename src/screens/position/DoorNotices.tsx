import { useTranslation } from 'react-i18next';
import { put } from '../../domain/merge/edit';
import { doorIdsInConflict } from '../../domain/order/doors';
import { questionsOf } from '../../domain/plans/questions';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useStack } from '../shell/routes';
import type { AtDoor } from './at-door';
import type { Entry } from './use-entry';

/** What the technician should know before measuring this door. */
export function DoorNotices({ state, door, edit }: AtDoor & Pick<Entry, 'edit'>) {
  const { t } = useTranslation();
  const navigation = useStack();
  const clear = (field: 'obstacle' | 'recheck') => () => edit(() => [put('door', door.id, { [field]: undefined })]);
  return (
    <>
      {doorIdsInConflict(state).has(door.id) && (
        <Notice tone="error" icon="call-split" title={t('door.conflict')} message={t('position.conflictMessage')}>
          <Button
            gloved
            label={t('position.chooseValue')}
            onPress={() => navigation.navigate('Conflicts', { orderId: state.order.id })}
          />
        </Notice>
      )}
      {questionsOf(state).has(door.id) && (
        <Notice tone="warning" title={t('review.pinUnconfirmed')} message={t('review.pinUnconfirmedMessage')}>
          <Button
            gloved
            label={t('review.checkPin')}
            onPress={() => navigation.navigate('Plan', { orderId: state.order.id, doorId: door.id })}
          />
        </Notice>
      )}
      {door.dropped && <Notice tone="warning" title={t('door.dropped')} />}
      {door.obstacle && (
        <Notice tone="warning" icon="cancel" title={t(`door.obstacle.${door.obstacle}`)}>
          <Button gloved label={t('position.unmark')} onPress={clear('obstacle')} />
        </Notice>
      )}
      {door.recheck && (
        <Notice tone="warning" title={t(`door.recheck.${door.recheck}`)} message={t('position.recheckMessage')}>
          <Button gloved icon="check" label={t('position.checked')} onPress={clear('recheck')} />
        </Notice>
      )}
    </>
  );
}
