import { changedFields, nominalOf, type Door, type NominalField } from '../../domain/doors/door';
import { assess, expectedMm, type Finding } from '../../domain/measuring/assessment';
import { DIMENSIONS, POINTS, type Dimension } from '../../domain/measuring/measurement';
import type { Wording } from '../../i18n/wording';
import { INKS, words, type Words } from '../pdf/styles';
import type { Report } from './report';
import { drawTable, type Cell } from './rows';

/** A changed value is blue, with the new one on a line of its own. */
export function nominalWords(door: Door, field: NominalField, style: 'body' | 'figure', wording: Wording): Words {
  const text = wording.nominalChange(door, field);
  return changedFields(door).includes(field)
    ? words(text.replace(' → ', '\n→ '), style, INKS.blue)
    : words(text, style);
}

/** The governing value, and how it came about: "Raw floor 2180 − 80 = 2100". */
function measuredCell(door: Door, dimension: Dimension, { governing }: Finding, wording: Wording): Cell['content'] {
  const { t, figure, length } = wording;
  const { valueMm, reference } = governing;
  const points = POINTS[dimension].flatMap((point) =>
    door[point] ? `${t(`door.point.${point}`)}\u00A0${figure(door[point].valueMm)}` : [],
  );
  return [
    words(length(valueMm), 'figure'),
    words([wording.provenance(governing), ...(points.length > 1 ? points : [])].join(', '), 'small'),
    reference &&
      words(
        `${t(`door.datum.${reference.datum}`)} ${wording.sum(reference.readingMm, reference.offsetMm)}`,
        'small',
        INKS.blue,
      ),
  ];
}

function findingCell(
  dimension: Dimension,
  { deviationMm, level, belowModular }: Finding,
  wording: Wording,
): Cell['content'] {
  if (deviationMm === null) return [words('–')];
  const text = wording.deviation(dimension, deviationMm);
  return [
    level === 'ok' ? words(text) : words(text, 'strong', INKS[level]),
    belowModular && words(wording.t('door.belowModular'), 'small', INKS.error),
  ];
}

/** Width, height and wall: as listed, as measured, and the difference in words. */
export function drawSizes({ flow, order, wording }: Report, door: Door, width: number): void {
  const { t, length } = wording;
  const { findings } = assess(door, order);
  const columns = [
    { title: '', width: 42 },
    { title: t('pdf.listed'), width: 74 },
    { title: t('pdf.measured'), width: width - 42 - 74 - 92 },
    { title: t('pdf.deviation'), width: 92 },
  ];
  drawTable(flow, columns, (addRow) => {
    for (const dimension of DIMENSIONS) {
      const field = `${dimension}Mm` as const;
      const finding = findings[dimension];
      const openingMm = expectedMm(door, order, dimension);
      addRow(
        [words(t(`door.dimension.${dimension}`))],
        [
          nominalWords(door, field, 'figure', wording),
          openingMm !== null &&
            openingMm !== nominalOf(door)[field] &&
            words(t('pdf.opening', { length: length(openingMm) }), 'small'),
        ],
        finding ? measuredCell(door, dimension, finding, wording) : [words('–', 'figure')],
        finding ? findingCell(dimension, finding, wording) : [],
      );
    }
  });
}
