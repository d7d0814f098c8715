import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { settingsSchema, type Settings } from '../domain/settings';
import { supportedLanguage } from '../i18n/i18n';
import { wordingFor, type Wording } from '../i18n/wording';

export const SettingsContext = createContext<Settings>(settingsSchema.parse({}));

export function useSettings(): Settings {
  return use(SettingsContext);
}

/** `t`, with lengths, dates and statuses in the user's language and units. */
export function useWording(): Wording {
  return wordingFor(supportedLanguage([useTranslation().i18n.language]), useSettings().unit);
}
