import { useState } from 'react';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import type { LinkState } from '../../meter/link';
import type { Barrier, MeterDevice, Reading } from '../../meter/meter';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Page, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { useAction } from '../../ui/use-action';
import { ProblemNotice } from './ProblemNotice';
import { SupportedMeters } from './SupportedMeters';
import { PHASE_MARKS, useReconnect } from './use-link';

function LastReading({ reading }: { reading?: Reading }) {
  const { t, length, moment } = useWording();
  const edge = reading?.edge;
  return (
    <Column pad="m" role="status">
      <Text variant="caption" colour="muted">
        {t('devices.lastReading')}
      </Text>
      <Text variant="largeFigure">{reading ? length(reading.distanceMm) : '–'}</Text>
      <Text variant="small" colour={edge && edge !== 'rear' ? 'warning' : 'muted'}>
        {reading ? moment(reading.ts) : t('devices.noReading')}
        {edge && ` · ${t(`devices.edge.${edge}`)}`}
      </Text>
    </Column>
  );
}

function SetUpCheck() {
  const { t } = useWording();
  const confirm = useAction(useServices().meterLink.confirm);
  const [edge, setEdge] = useState(false);
  const [mode, setMode] = useState(false);
  return (
    <Notice tone="warning" title={t('devices.checkTitle')} message={t('devices.checkMessage')}>
      <Column grow gap="xs">
        <Toggle label={t('devices.checkEdge')} value={edge} onChange={setEdge} />
        <Toggle label={t('devices.checkMode')} value={mode} onChange={setMode} />
        <Button kind="primary" label={t('devices.useMeter')} disabled={!edge || !mode} onPress={confirm} />
      </Column>
    </Notice>
  );
}

interface Props {
  link: LinkState;
  device: MeterDevice;
  barrier: Barrier | null;
}

export function PairedMeter({ link: { phase, problem, lastSeen, lastReading }, device, barrier }: Props) {
  const { t, moment } = useWording();
  const { meterLink } = useServices();
  const connect = useAction(useReconnect());
  const disconnect = useAction(meterLink.disconnect);
  const forget = useAction(meterLink.forget);
  const resting = phase === 'lost' || phase === 'disconnected';

  const actions = (
    <>
      {resting ? (
        <Button
          grow
          kind="primary"
          icon="bluetooth"
          label={t(phase === 'lost' ? 'devices.reconnect' : 'devices.connect')}
          disabled={barrier !== null}
          onPress={connect}
        />
      ) : (
        <Button grow label={t(phase === 'connected' ? 'devices.disconnect' : 'common.cancel')} onPress={disconnect} />
      )}
      {lastSeen !== undefined && <Button grow label={t('devices.forget')} onPress={forget} />}
    </>
  );

  return (
    <Screen title={t('common.tabs.Devices')} footer={actions}>
      <Page>
        <ProblemNotice barrier={barrier} problem={problem} />
        {phase === 'checking' && <SetUpCheck />}
        <Section rows title={t('devices.meter')}>
          <Row gap="m" pad="m" role="status">
            <Icon {...PHASE_MARKS[phase]} size={32} />
            <Column grow>
              <Text variant="strong">{device.name || t('devices.meter')}</Text>
              <Text colour={PHASE_MARKS[phase].colour}>{t(`devices.phase.${phase}`)}</Text>
              {phase === 'reconnecting' && <Text variant="small">{t('devices.reconnecting')}</Text>}
              {resting && lastSeen !== undefined && (
                <Text variant="small" colour="muted">
                  {t('devices.lastSeen', { when: moment(lastSeen) })}
                </Text>
              )}
            </Column>
          </Row>
          {(Boolean(lastReading) || phase === 'connected' || phase === 'checking') && (
            <LastReading reading={lastReading} />
          )}
        </Section>
        <SupportedMeters />
      </Page>
    </Screen>
  );
}
