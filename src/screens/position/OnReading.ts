import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { isInRange } from '../../domain/sizes/millimetres';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import type { Reading } from '../../meter/meter';
import { useConfirm } from '../../ui/confirm';
import { useIsDialogOpen } from '../../ui/layers';
import { useAction } from '../../ui/use-action';
import { useTell, type Entry } from './use-entry';

/** Passes the meter's readings on, but only those taken while the user could see this door's fields. */
export function OnReading({ armed, enter }: { armed: boolean } & Pick<Entry, 'enter'>): null {
  const { t, length } = useWording();
  const { meterLink, store } = useServices();
  const confirm = useConfirm();
  const tell = useTell();
  const focused = useIsFocused();
  const covered = useIsDialogOpen();

  const isMeant = (distanceMm: number) =>
    confirm({
      title: t('position.edge.title'),
      message: t('position.edge.message', { length: length(distanceMm) }),
      action: t('position.edge.use', { length: length(distanceMm) }),
      refusal: t('position.edge.discard'),
      danger: true,
    });

  const take = useEffectEvent(
    useAction(async ({ distanceMm, ts, edge = 'rear' }: Reading) => {
      if (covered) {
        tell('dialogOpen');
        return;
      }
      const doubtful = edge !== 'rear' && armed && isInRange(distanceMm);
      if (doubtful) tell('warning');
      if (!doubtful || (await isMeant(distanceMm))) enter({ valueMm: distanceMm, source: 'laser', takenAt: ts });
    }),
  );

  const buzz = useEffectEvent(() => tell('error'));
  useEffect(() => meterLink.onRefused(() => buzz()), [meterLink]);

  useLayoutEffect(() => {
    if (!focused) return;
    const shownAt = store.now();
    return meterLink.onReading((reading) => {
      // A driver can hold a reading back for a moment, in which the user may have gone on to the next door.
      const takenBefore = reading.ts < shownAt && store.now() >= shownAt;
      if (!takenBefore && AppState.currentState !== 'background') take(reading);
    });
  }, [focused, meterLink, store]);
  return null;
}
