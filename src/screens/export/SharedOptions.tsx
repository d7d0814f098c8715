import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderState } from '../../domain/order/state';
import type { PlanOptions } from '../../domain/report/marked-plan';
import type { ReportOptions } from '../../domain/report/site-report';
import { surveyedFloors, type FloorChoice } from '../../domain/report/surveyed-door';
import { LANGUAGES, type Language } from '../../domain/settings';
import { Choice } from '../../ui/Choice';
import { Column, Row } from '../../ui/layout';
import { Toggle } from '../../ui/Toggle';

/** They stay as chosen from one output to the next. */
export interface SharedOptions extends PlanOptions, ReportOptions {
  language: Language;
}

export interface OutputProps {
  state: OrderState;
  options: SharedOptions;
  onChange: (options: SharedOptions) => void;
}

export function LanguageOption({ options, onChange }: OutputProps) {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('exports.language')}
      options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
      value={options.language}
      onChange={(language) => onChange({ ...options, language })}
    />
  );
}

export function FloorsOption({ state, options, onChange }: OutputProps) {
  const { t } = useTranslation();
  const all = surveyedFloors(state);
  const chosen = options.floors;
  const choose = (floors: FloorChoice) => onChange({ ...options, floors });
  if (all.length < 2) return null;
  return (
    <Column gap="xs">
      <Choice
        label={t('pdf.scope')}
        options={[
          { value: true, label: t('pdf.wholeOrder') },
          { value: false, label: t('exports.chosenFloors') },
        ]}
        value={chosen === null}
        onChange={(whole) => choose(whole ? null : (chosen ?? []))}
      />
      {chosen && (
        <Row wrap role="group" aria-label={t('exports.chosenFloors')} style={styles.floors}>
          {all.map(({ id, label, doors }) => (
            <Column key={id} style={styles.floor}>
              <Toggle
                label={label || t('pdf.noFloor')}
                detail={t('door.count', { count: doors.length })}
                value={chosen.includes(id)}
                onChange={(on) => choose(on ? [...chosen, id] : chosen.filter((other) => other !== id))}
              />
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

// Two floors fit across the smallest phone.
const styles = StyleSheet.create({ floors: { rowGap: 0 }, floor: { width: 146 } });
