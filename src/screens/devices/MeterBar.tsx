import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/services';
import type { Phase } from '../../meter/link';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GLOVED_TARGET, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../../ui/use-action';
import { useStack } from '../shell/routes';
import { PHASE_MARKS, useLinkState, useReconnect } from './use-link';

const ACTIONS: Partial<Record<Phase, 'pair' | 'check' | 'reconnect' | 'connect'>> = {
  unpaired: 'pair',
  checking: 'check',
  lost: 'reconnect',
  disconnected: 'connect',
};

/** One line on the measuring screen: the meter's state, and one tap to pair or reconnect. */
export function MeterBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStack();
  const { meter } = useServices();
  const { phase, device } = useLinkState();
  const reconnect = useReconnect();
  const action = ACTIONS[phase];
  const detail = phase === 'reconnecting' ? t('devices.reconnecting') : device?.name;
  const press = useAction(async () => {
    if ((phase === 'lost' || phase === 'disconnected') && !(await meter.barrier())) await reconnect();
    else navigation.navigate('Meter');
  });

  return (
    <Touchable onPress={press} style={[styles.bar, PHASE_MARKS[phase].colour === 'warning' && styles.warning]}>
      <Icon {...PHASE_MARKS[phase]} />
      <Column grow aria-live="polite">
        <Text variant="smallStrong" numberOfLines={1}>
          {t(`devices.phase.${phase}`)}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" colour="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Column>
      {action && <Text variant="strong">{t(`devices.${action}`)}</Text>}
      <Icon name={phase === 'lost' ? 'refresh' : 'chevron-right'} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ shade, line, warningTint }) => ({
  bar: {
    minHeight: GLOVED_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    backgroundColor: shade,
    borderBottomWidth: 1,
    borderColor: line,
  },
  warning: { backgroundColor: warningTint },
}));
