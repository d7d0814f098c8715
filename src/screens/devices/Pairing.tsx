import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/services';
import type { Barrier, MeterDevice, MeterProblem } from '../../meter/meter';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Page, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { ProblemNotice } from './ProblemNotice';
import { SupportedMeters } from './SupportedMeters';
import { useSearch, type Search } from './use-bluetooth';

function Nearby({ search: { running, found }, onPair }: { search: Search; onPair: (device: MeterDevice) => void }) {
  const { t } = useTranslation();
  return (
    <Section rows title={t('devices.nearby')}>
      {found.map((device) => (
        <ListRow
          key={device.id}
          leading={<Icon name="bluetooth" />}
          title={device.name}
          // Two meters of one model can have one name, and the other may be a colleague's.
          detail={t('devices.idEnding', { ending: device.id.slice(-5) })}
          actions={
            <Button
              kind="primary"
              label={t('devices.pair')}
              name={t('devices.pairNamed', { name: device.name })}
              onPress={() => onPair(device)}
            />
          }
        />
      ))}
      {running && (
        <ListRow colour="muted" leading={<Icon name="radar" colour="muted" />} title={t('devices.searching')} />
      )}
      {!running && found.length === 0 && <ListRow title={t('devices.noneFound')} detail={t('devices.noneFoundHint')} />}
    </Section>
  );
}

export function Pairing({ barrier, problem }: { barrier: Barrier | null; problem?: MeterProblem }) {
  const { t } = useTranslation();
  const { meterLink } = useServices();
  const { search, start, stop, close } = useSearch();
  const pair = useAction(async (device: MeterDevice) => {
    close();
    await meterLink.connect(device);
  });
  const find = useAction(async () => {
    const chosen = await start();
    if (chosen) pair(chosen);
  });

  const action = search?.running ? (
    <Button grow label={t('devices.stopSearching')} onPress={stop} />
  ) : (
    <Button grow kind="primary" icon="magnify" label={t('devices.search')} disabled={barrier !== null} onPress={find} />
  );

  return (
    <Screen title={t('common.tabs.Devices')} footer={action}>
      <Page>
        <ProblemNotice barrier={barrier} problem={search ? search.problem : problem} />
        {search && !search.problem && !barrier && <Nearby search={search} onPair={pair} />}
        {!search && !barrier && (
          <Column gap="xs">
            <Text variant="heading">{t('devices.phase.unpaired')}</Text>
            <Text colour="muted">{t('devices.emptyMessage')}</Text>
          </Column>
        )}
        <SupportedMeters />
      </Page>
    </Screen>
  );
}
