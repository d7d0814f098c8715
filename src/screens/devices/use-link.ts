import { useFocusEffect } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/services';
import type { LinkState, Phase } from '../../meter/link';
import type { IconName } from '../../ui/Icon';
import type { Colour } from '../../ui/theme';
import { useToast } from '../../ui/toast';

export const PHASE_MARKS: Record<Phase, { name: IconName; colour: Colour }> = {
  unpaired: { name: 'bluetooth-off', colour: 'muted' },
  connecting: { name: 'bluetooth-transfer', colour: 'blue' },
  checking: { name: 'alert', colour: 'warning' },
  connected: { name: 'bluetooth-connect', colour: 'ok' },
  reconnecting: { name: 'bluetooth-transfer', colour: 'warning' },
  lost: { name: 'bluetooth-off', colour: 'warning' },
  disconnected: { name: 'bluetooth-off', colour: 'muted' },
};

/** The meter's state. While its screen is in front, it also says why a shot gave no reading. */
export function useLinkState(): LinkState {
  const { t } = useTranslation();
  const { meterLink } = useServices();
  const toast = useToast();
  useFocusEffect(useCallback(() => meterLink.onRefused(() => toast(t('devices.refused'))), [meterLink, t, toast]));
  return useSyncExternalStore(meterLink.subscribe, meterLink.state);
}

/** Connects to the paired meter. Call it from a tap, since a browser may have to open its chooser. */
export function useReconnect(): () => Promise<void> {
  const { meter, meterLink } = useServices();
  return async () => {
    const { device } = meterLink.state();
    if (device) await meterLink.connect(device);
    if (meterLink.state().problem !== 'chooseAgain') return;
    // If the chooser fails, the Devices screen names what is in the way.
    const chosen = await meter.search(noop, new AbortController().signal).catch(() => null);
    if (chosen) await meterLink.connect(chosen);
  };
}
