import { createContext, use } from 'react';
import { SETTINGS, updatePreference } from '../data/preferences';
import { settingsSchema, type Settings } from '../domain/settings';
import { wordingFor, type Wording } from '../i18n/wording';
import { useAction } from '../ui/use-action';
import { useServices } from './services';

export const SettingsContext = createContext<Settings>(settingsSchema.parse({}));

export const WordingContext = createContext(wordingFor('en', 'mm'));

export function useSettings(): Settings {
  return use(SettingsContext);
}

export function useChangeSettings(): (values: Partial<Settings>) => void {
  const { store } = useServices();
  return useAction((values) => updatePreference(store, SETTINGS, (saved) => ({ ...saved, ...values })));
}

/** `t`, with lengths, dates and statuses in the user's language and units. */
export function useWording(): Wording {
  return use(WordingContext);
}
