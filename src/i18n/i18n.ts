import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '../domain/settings';
import * as attachments from './texts/attachments';
import * as common from './texts/common';
import * as compare from './texts/compare';
import * as conflicts from './texts/conflicts';
import * as devices from './texts/devices';
import * as door from './texts/door';
import * as doors from './texts/doors';
import * as errors from './texts/errors';
import * as exports from './texts/exports';
import * as handover from './texts/handover';
import * as listExport from './texts/list-export';
import * as listImport from './texts/list-import';
import * as orders from './texts/orders';
import * as pdf from './texts/pdf';
import * as plans from './texts/plans';
import * as position from './texts/position';
import * as report from './texts/report';
import * as review from './texts/review';
import * as route from './texts/route';
import * as settings from './texts/settings';
import * as viewer from './texts/viewer';

/** Each topic's sentences, English and German side by side. */
export const TOPICS = {
  attachments,
  common,
  compare,
  conflicts,
  devices,
  door,
  doors,
  errors,
  exports,
  handover,
  listExport,
  listImport,
  orders,
  pdf,
  plans,
  position,
  report,
  review,
  route,
  settings,
  viewer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Topic in keyof typeof TOPICS]: (typeof TOPICS)[Topic]['en'] } };
  }
}

const textsIn = (language: Language) => ({
  translation: Object.fromEntries(Object.entries(TOPICS).map(([topic, texts]) => [topic, texts[language]])),
});

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: textsIn('en'), de: textsIn('de') },
  // Nothing here becomes HTML, and escaping would put "&amp;" into order names.
  interpolation: { escapeValue: false },
});

export function supportedLanguage(preferred: (string | null)[]): Language {
  return preferred.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
