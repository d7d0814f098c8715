import { useState } from 'react';
import { NOMINAL_FIELDS, nominalOf } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import type { Point } from '../../domain/measuring/measurement';
import { openFindings, pointToMeasureAgain, sizesToTake, takeMeasuredSize } from '../../domain/measuring/settle';
import { put } from '../../domain/merge/edit';
import { useWording } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/use-action';
import { AcceptDialog } from './AcceptDialog';
import type { AtDoor } from './at-door';
import { useTell } from './use-entry';

/** A warning or an error, with the three ways to settle it. */
export function Settle({
  state: { order },
  door,
  visit,
  onMeasureAgain,
}: AtDoor & { onMeasureAgain: (point: Point) => void }) {
  const { t, deviation, nominalValue } = useWording();
  const confirm = useConfirm();
  const tell = useTell();
  const [accepting, setAccepting] = useState(false);
  const { status, acceptedReason } = assess(door, order);
  const point = pointToMeasureAgain(door, order);

  const withdraw = useAction(() => visit.edit(() => [put('door', door.id, { accepted: undefined })]));
  const take = useAction(async () => {
    const [before, sizes] = [nominalOf(door), sizesToTake(door, order)];
    const message = NOMINAL_FIELDS.filter((field) => field in sizes)
      .map(
        (field) =>
          `${t(`door.field.${field}`)}: ${nominalValue(before, field)} → ${nominalValue({ ...before, ...sizes }, field)}`,
      )
      .join('\n');
    if (await confirm({ title: t('position.settle.takeTitle'), message, action: t('position.settle.take') }))
      tell(await visit.editAndGoOn((current) => takeMeasuredSize(current, order)));
  });

  if (acceptedReason)
    return (
      <Notice title={t('position.settle.accepted')} message={acceptedReason}>
        <Button gloved label={t('position.settle.withdraw')} onPress={withdraw} />
      </Notice>
    );

  if (!point) return null;
  const words = openFindings(door, order).flatMap(({ dimension, deviationMm, belowModular }) => [
    `${dimension === 'wall' ? `${t('door.dimension.wall')} ` : ''}${deviation(dimension, deviationMm ?? 0)}`,
    ...(belowModular ? [t('door.belowModular')] : []),
  ]);
  return (
    <Notice tone={status === 'error' ? 'error' : 'warning'} title={words.join(', ')}>
      <Button gloved grow label={t('position.settle.again')} onPress={() => onMeasureAgain(point)} />
      <Button gloved grow label={t('position.settle.accept')} onPress={() => setAccepting(true)} />
      <Button gloved grow label={t('position.settle.take')} onPress={take} />
      {accepting && <AcceptDialog visit={visit} onClose={() => setAccepting(false)} />}
    </Notice>
  );
}
