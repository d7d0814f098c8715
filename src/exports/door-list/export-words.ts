import type { ExportWords } from '../../domain/door-list/own-export';
import { LANGUAGES } from '../../domain/settings';
import * as door from '../../i18n/texts/door';
import * as listExport from '../../i18n/texts/list-export';

export const EXPORT_WORDS: ExportWords = {
  resultHeaders: LANGUAGES.map((language) => {
    const { listing, ...others } = listExport[language].column;
    return [listing, ...Object.values(others)];
  }),
  dropped: LANGUAGES.map((language) => door[language].dropped),
};
