import { NOMINAL_FIELDS, type Door, type Nominal } from '../../domain/doors/door';
import { ALL_POINTS, dimensionOf, POINTS, type Measurement } from '../../domain/measuring/measurement';
import type { FieldsOf, Kind } from '../../domain/merge/change';
import type { OrderState } from '../../domain/order/state';
import type { Wording } from '../../i18n/wording';

/** A field's name; one of its values in words, told apart from a rival; and the words for no value. */
export type Words<Value> = [
  label: string,
  say: (value: Exclude<Value, undefined>, rival?: Value) => string,
  cleared?: string,
];
type WordsOf<K extends Kind> = { [Field in keyof FieldsOf<K>]?: Words<FieldsOf<K>[Field]> };

const STOPS_SHOWN = 8;

const yesOrNo =
  ({ t }: Wording) =>
  (value: boolean) =>
    t(value ? 'conflicts.yes' : 'conflicts.no');

/** "2100 mm (laser, Raw floor: 2180 − 80 = 2100)" */
function sayMeasurement({ t, length, sum }: Wording, { valueMm, source, reference }: Measurement): string {
  const worked = reference && `${t(`door.datum.${reference.datum}`)}: ${sum(reference.readingMm, reference.offsetMm)}`;
  return `${length(valueMm)} (${[t(`door.source.${source}`), worked].filter(Boolean).join(', ')})`;
}

/** Only what differs, since a maker's row can have a hundred cells. */
function sayRow(
  { t, nominalValue }: Wording,
  state: OrderState,
  { nominal, row }: Door['original'],
  rival?: Door['original'],
): string {
  const columns = row && state.lists.get(row.listId)?.layout.columns;
  const fields = NOMINAL_FIELDS.filter((field) => nominal[field] !== rival?.nominal[field]);
  const cells = row?.cells.flatMap((cell, column) =>
    cell === rival?.row?.cells[column] ? [] : `${columns?.[column]?.header ?? column + 1}: ${cell || '–'}`,
  );
  return [
    ...fields.map((field) => `${t(`door.field.${field}`)}: ${nominalValue(nominal, field)}`),
    ...(cells ?? []),
  ].join('\n');
}

export function doorWords(wording: Wording, state: OrderState, door: Door): WordsOf<'door'> {
  const { t, nominalValue } = wording;
  const listed = door.original.nominal;
  const flag = (label: string): Words<boolean | undefined> => [label, yesOrNo(wording), t('conflicts.no')];
  const edited = NOMINAL_FIELDS.map((field): [string, Words<Nominal[typeof field]>] => [
    `edited.${field}`,
    [
      t('conflicts.nominal', { field: t(`door.field.${field}`) }),
      (value) => nominalValue({ ...listed, [field]: value }, field),
      t('conflicts.asListed', { value: nominalValue(listed, field) }),
    ],
  ]);
  const points = ALL_POINTS.map((point): [string, Words<Measurement>] => {
    const dimension = dimensionOf(point);
    const several = POINTS[dimension].some((other) => other !== point && door[other]);
    const label = [t(`door.dimension.${dimension}`), several && t(`door.point.${point}`)].filter(Boolean).join(', ');
    return [point, [label, (taken) => sayMeasurement(wording, taken)]];
  });
  return {
    ...Object.fromEntries<unknown>([...edited, ...points]),
    number: [t('door.number'), String],
    original: [t('conflicts.field.original'), (original, rival) => sayRow(wording, state, original, rival)],
    downward: [t('conflicts.field.downward'), ({ readingMm, markMm }) => wording.sum(readingMm, -markMm)],
    dropped: flag(t('door.dropped')),
    obstacle: [t('conflicts.field.obstacle'), (obstacle) => t(`door.obstacle.${obstacle}`)],
    accepted: [t('conflicts.field.accepted'), ({ reason }) => reason],
    recheck: [t('conflicts.field.recheck'), (recheck) => t(`door.recheck.${recheck}`), t('conflicts.no')],
    reported: flag(t('conflicts.field.reported')),
    reportIssue: flag(t('conflicts.field.reportIssue')),
    reportText: [t('conflicts.field.reportText'), String],
  };
}

/** From where two routes part. */
function sayRoute({ t }: Wording, state: OrderState, route: string[], rival: string[] = []): string {
  const parting = route.findIndex((doorId, index) => doorId !== rival[index]);
  const start = parting < 0 ? Math.max(0, route.length - STOPS_SHOWN) : parting;
  const numbers = route.slice(start, start + STOPS_SHOWN).flatMap((doorId) => state.doors.get(doorId)?.number ?? []);
  return route.length > 0
    ? t('conflicts.fromStop', { stop: start + 1, count: route.length, doors: numbers.join(' → ') })
    : '';
}

export function otherWords(wording: Wording, state: OrderState): { [K in Kind]?: WordsOf<K> } {
  const { t, length, size } = wording;
  const percent = (fraction: number) => (fraction * 100).toLocaleString(wording.language, { maximumFractionDigits: 1 });
  return {
    order: {
      name: [t('orders.name'), String],
      siteLabel: [t('orders.site'), String],
      thresholds: [
        t('conflicts.field.thresholds'),
        ({ warnMm, errorMm }) => t('conflicts.thresholdsValue', { warn: length(warnMm), error: length(errorMm) }),
      ],
      sizeBasis: [
        t('door.sizeBasis'),
        (basis) => t(`door.basis.${basis.kind}`) + (basis.kind === 'other' ? `: ${size(basis)}` : ''),
      ],
    },
    plan: {
      floorLabel: [t('door.field.floor'), String],
      versionLabel: [t('conflicts.field.version'), String],
      title: [t('orders.name'), String],
    },
    floor: {
      currentVersion: [t('conflicts.field.currentVersion'), String],
      route: [t('orders.view.route'), (route, rival) => sayRoute(wording, state, route, rival)],
    },
    pin: {
      placed: [
        t('conflicts.field.pin'),
        (spot) =>
          spot
            ? t('conflicts.spot', { page: spot.page, x: percent(spot.x), y: percent(spot.y) })
            : t('conflicts.pinRemoved'),
        t('conflicts.pinMatched'),
      ],
      dismissedSize: [t('conflicts.field.dismissedSize'), size],
    },
    attachment: {
      doorId: [t('door.number'), (doorId) => state.doors.get(doorId ?? '')?.number ?? t('conflicts.general')],
      inReport: [t('conflicts.field.inReport'), yesOrNo(wording)],
      text: [t('conflicts.field.text'), String],
      marks: [
        t('conflicts.field.marks'),
        (marks) => {
          const arrows = marks.filter(({ tool }) => tool === 'arrow').length;
          return t('conflicts.marks', { arrows, lines: marks.length - arrows });
        },
      ],
    },
  };
}
