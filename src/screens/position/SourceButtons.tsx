import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Target } from '../../domain/measuring/enter';
import type { Measurement } from '../../domain/measuring/measurement';
import { useServices } from '../../hooks/services';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toast';
import { useStack } from '../shell/routes';
import type { AtDoor } from './at-door';
import { Key } from './Key';
import { TransferDialog } from './TransferDialog';

interface Props extends AtDoor {
  target: Target;
  active: Measurement['source'] | null;
  onKeypad: (open: boolean) => void;
  onTransfer: (copy: Measurement) => void;
}

/** The three ways to fill the armed field. */
export function SourceButtons({ state, door, target, active, onKeypad, onTransfer }: Props) {
  const { t } = useTranslation();
  const { meterLink } = useServices();
  const navigation = useStack();
  const toast = useToast();
  const [transferring, setTransferring] = useState(false);

  const awaitShot = () => {
    onKeypad(false);
    if (meterLink.isConnected()) toast(t('position.shootNow'));
    else navigation.navigate('Meter');
  };
  const key = (source: Measurement['source'], icon: IconName, onPress: () => void) => (
    <Key onPress={onPress}>
      <Icon name={icon} size={20} colour={source === active ? 'blue' : 'ink'} />
      <Text variant="smallStrong" colour={source === active ? 'blue' : 'ink'}>
        {t(`position.${source}`)}
      </Text>
    </Key>
  );

  return (
    <Row gap="xs" align="stretch">
      {key('laser', 'ray-start-arrow', awaitShot)}
      {target !== 'downward' && key('transfer', 'content-copy', () => setTransferring(true))}
      {key('manual', 'dialpad', () => onKeypad(true))}
      {transferring && target !== 'downward' && (
        <TransferDialog
          state={state}
          door={door}
          point={target}
          onChoose={onTransfer}
          onClose={() => setTransferring(false)}
        />
      )}
    </Row>
  );
}
