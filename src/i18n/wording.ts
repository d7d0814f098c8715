import { nominalOf, reportDotOf, type Door, type Nominal, type NominalField } from '../domain/doors/door';
import type { Assessment } from '../domain/measuring/assessment';
import type { Dimension, Measurement } from '../domain/measuring/measurement';
import type { Language } from '../domain/settings';
import { formatFigure, formatLength, type DisplayUnit, type Notation } from '../domain/sizes/format';
import type { Size } from '../domain/sizes/millimetres';
import { i18n } from './i18n';

const LOCALES = { en: 'en-GB', de: 'de-DE' };

function createWording(language: Language, unit: DisplayUnit) {
  const t = i18n.getFixedT(language);
  const notation: Notation = { unit, decimalMark: language === 'de' ? ',' : '.' };
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const dates = new Intl.DateTimeFormat(LOCALES[language], day);
  const moments = new Intl.DateTimeFormat(LOCALES[language], { ...day, hour: '2-digit', minute: '2-digit' });

  const figure = (valueMm: number) => formatFigure(valueMm, notation);
  const length = (valueMm: number) => formatLength(valueMm, notation);

  function nominalValue(nominal: Nominal, field: NominalField): string {
    if (field === 'handing') return nominal.handing ? t(`door.handing.${nominal.handing}`) : '–';
    const value = nominal[field] ?? '';
    return typeof value === 'number' ? length(value) : value || '–';
  }

  /** "Warning, incomplete" */
  function status({ status, incomplete, acceptedReason }: Assessment): string {
    return [t(`door.status.${status}`), incomplete && t('door.incomplete'), acceptedReason && t('door.accepted')]
      .filter(Boolean)
      .join(', ');
  }

  return {
    t,
    language,
    unit,
    figure,
    length,
    nominalValue,
    status,
    date: (at: number) => dates.format(at),
    moment: (at: number) => moments.format(at),
    /** "885 × 2010 mm" */
    size: ({ widthMm, heightMm }: Size) => `${figure(widthMm)} × ${length(heightMm)}`,
    /** "2180 − 80 = 2100" */
    sum: (readingMm: number, offsetMm: number) =>
      `${figure(readingMm)} ${offsetMm > 0 ? '+' : '−'} ${figure(Math.abs(offsetMm))} = ${figure(readingMm + offsetMm)}`,
    /** "laser", or "from T-02, Width" */
    provenance: ({ source, origin }: Measurement) =>
      origin
        ? t('position.from', { number: origin.doorNumber, dimension: t(`door.dimension.${origin.dimension}`) })
        : t(`door.source.${source}`),
    /** "15 mm too narrow" */
    deviation: (dimension: Dimension, deviationMm: number) =>
      deviationMm === 0
        ? t('door.deviation.none')
        : t(`door.deviation.${dimension}.${deviationMm < 0 ? 'less' : 'more'}`, {
            length: length(Math.abs(deviationMm)),
          }),
    /** The current value, as "old → new" where it was changed. */
    nominalChange: (door: Door, field: NominalField): string => {
      const [before, now] = [door.original.nominal, nominalOf(door)];
      return before[field] === now[field]
        ? nominalValue(now, field)
        : `${nominalValue(before, field)} → ${nominalValue(now, field)}`;
    },
    /** What a door's row and pin are called: "T-01, Warning, incomplete, report". */
    doorName: (door: Door, assessment: Assessment): string => {
      const dot = reportDotOf(door);
      return [door.number, status(assessment), dot && t(`door.dot.${dot}`)].filter(Boolean).join(', ');
    },
  };
}

/** How screens and exports put the domain's values into words. */
export type Wording = ReturnType<typeof createWording>;

const wordings: Partial<Record<`${Language} ${DisplayUnit}`, Wording>> = {};

export function wordingFor(language: Language, unit: DisplayUnit): Wording {
  return (wordings[`${language} ${unit}`] ??= createWording(language, unit));
}
