import { useTranslation } from 'react-i18next';
import { SEPARATORS } from '../../domain/door-list/list';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Select } from '../../ui/Select';
import { ENCODINGS, type Choosing } from './choosing';

const SEPARATOR_NAMES = { ';': 'semicolon', ',': 'comma', '\t': 'tab', '|': 'bar' } as const;

/** Each of these choices gives other columns, so it drops the choices that were made after it. */
export function FileSettings({ preview, choices, onChoose, onPickOther }: Choosing & { onPickOther: () => void }) {
  const { t } = useTranslation();
  const { source, layout, head } = preview;
  const { encoding, separator, sheet } = choices;
  return (
    <Section title={t('listImport.file')}>
      {source.kind === 'workbook' && (
        <Select
          label={t('listImport.sheet')}
          options={source.sheets.map((name) => ({ value: name, label: name }))}
          value={source.sheet}
          onChange={(chosen) => onChoose({ sheet: chosen })}
        />
      )}
      {source.kind === 'text' && !source.hasByteOrderMark && (
        <Select
          label={t('listImport.encoding')}
          options={ENCODINGS.map((name) => ({ value: name, label: t(`listImport.encodings.${name}`) }))}
          value={source.encoding}
          onChange={(chosen) => onChoose({ encoding: chosen })}
        />
      )}
      {layout.separator !== null && (
        <Select
          label={t('listImport.separator')}
          options={SEPARATORS.map((value) => ({ value, label: t(`listImport.separators.${SEPARATOR_NAMES[value]}`) }))}
          value={layout.separator}
          onChange={(chosen) => onChoose({ encoding, separator: chosen })}
        />
      )}
      {head.length > 0 && (
        <Select
          label={t('listImport.headerRow')}
          options={[
            { value: 0, label: t('listImport.noHeader') },
            ...head.map(({ row, text }) => ({ value: row, label: t('listImport.row', { row }), detail: text })),
          ]}
          value={preview.headerRow}
          onChange={(headerRow) => onChoose({ encoding, separator, sheet, headerRow })}
        />
      )}
      <Button icon="file-outline" label={t('listImport.otherFile')} onPress={onPickOther} />
    </Section>
  );
}
