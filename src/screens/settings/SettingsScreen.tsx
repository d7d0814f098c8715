import { LANGUAGES } from '../../domain/settings';
import { DISPLAY_UNITS } from '../../domain/sizes/format';
import { useServices } from '../../hooks/services';
import { useChangeSettings, useSettings, useWording } from '../../hooks/settings';
import { Choice } from '../../ui/Choice';
import { Page, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ServerSettings } from '../hand-over/ServerSettings';
import { MeasuringSettings } from './MeasuringSettings';

const EXAMPLE_DOOR = { widthMm: 885, heightMm: 2010 };

export function SettingsScreen() {
  const { t, size } = useWording();
  const { config } = useServices();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <Page>
        <MeasuringSettings />
        <Section title={t('settings.display')}>
          <Choice
            label={t('settings.units')}
            options={DISPLAY_UNITS.map((value) => ({ value, label: t(`settings.unit.${value}`) }))}
            value={settings.unit}
            onChange={(unit) => change({ unit })}
          />
          <Text variant="small" colour="muted">
            {t('settings.unitsHint', { example: size(EXAMPLE_DOOR) })}
          </Text>
          <Choice
            label={t('settings.language')}
            options={(['system', ...LANGUAGES] as const).map((value) => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            value={settings.language}
            onChange={(language) => change({ language })}
          />
        </Section>
        <ServerSettings />
        <Section title={t('settings.about')}>
          <Text variant="strong">{t('settings.version', { version: config.version })}</Text>
          <Text>{t('settings.privacy')}</Text>
          <Text variant="small" colour="muted">
            {t('settings.credits')}
          </Text>
        </Section>
      </Page>
    </Screen>
  );
}
