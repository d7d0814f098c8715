import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { preferenceQuery, SETTINGS } from './data/preferences';
import { sweepFiles } from './data/sweep';
import { ServicesContext } from './hooks/services';
import { SettingsContext, WordingContext } from './hooks/settings';
import { i18n, supportedLanguage } from './i18n/i18n';
import { wordingFor } from './i18n/wording';
import type { Ports } from './ports';
import { InterruptedWork } from './screens/attachments/InterruptedWork';
import { Failure } from './screens/shell/Failure';
import { Navigation } from './screens/shell/Navigation';
import { startServices, type Services } from './services';
import { Column } from './ui/layout';
import { UiProvider } from './ui/UiProvider';

/** After the first screens have had the disk to themselves. */
const SWEEP_DELAY_MS = 20_000;

const languageFor = (chosen: string) =>
  supportedLanguage([chosen, ...getLocales().map((locale) => locale.languageCode)]);

function speak(chosen: string): void {
  void i18n.changeLanguage(languageFor(chosen));
  if (typeof document !== 'undefined') document.documentElement.lang = i18n.language;
}

function Running({ services }: { services: Services }) {
  const { data: settings } = useQuery(preferenceQuery(services.store, SETTINGS), services.store.queries);
  useLayoutEffect(() => speak(settings?.language ?? 'system'), [settings?.language]);
  useEffect(() => {
    const timer = setTimeout(() => void sweepFiles(services).catch(console.error), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);

  if (!settings) return null;
  return (
    <QueryClientProvider client={services.store.queries}>
      <ServicesContext value={services}>
        <SettingsContext value={settings}>
          <WordingContext value={wordingFor(languageFor(settings.language), settings.unit)}>
            <Column grow>
              <Navigation />
            </Column>
            <InterruptedWork />
            {services.companions.map((Companion, index) => (
              <Companion key={index} />
            ))}
          </WordingContext>
        </SettingsContext>
      </ServicesContext>
    </QueryClientProvider>
  );
}

export function App({ ports }: { ports: Ports }) {
  const { t } = useTranslation(undefined, { i18n });
  const [start, setStart] = useState<{ services: Services } | { error: unknown } | null>(null);
  useEffect(() => {
    if (start) return;
    speak('system');
    startServices(ports).then(
      (services) => setStart({ services }),
      (error: unknown) => setStart({ error }),
    );
  }, [ports, start]);

  return (
    <I18nextProvider i18n={i18n}>
      <UiProvider>
        {start && 'services' in start && <Running services={start.services} />}
        {start && 'error' in start && (
          <Failure title={t('common.cannotStart')} error={start.error} onRetry={() => setStart(null)} />
        )}
      </UiProvider>
    </I18nextProvider>
  );
}

export function mountApp(ports: Ports): void {
  registerRootComponent(() => <App ports={ports} />);
}
