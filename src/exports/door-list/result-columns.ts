import { changedFields, isAddedOnSite, type Door } from '../../domain/doors/door';
import { assess, type Assessment } from '../../domain/measuring/assessment';
import { DIMENSIONS, POINTS, type Dimension, type Measurement } from '../../domain/measuring/measurement';
import { attachmentsOf, doorIdsInConflict } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { openingOffset } from '../../domain/sizes/basis';
import type { en } from '../../i18n/texts/list-export';
import type { Wording } from '../../i18n/wording';
import { tinted, type SheetCell } from './sheet';

type ResultKey = keyof typeof en.column;
type Result = (door: Door, assessment: Assessment) => SheetCell;

const joined = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' | ');
const signed = (valueMm: number) => `${valueMm < 0 ? '−' : '+'} ${Math.abs(valueMm)}`;

/** What the site found, in the columns that follow the maker's. */
export function resultColumns(state: OrderState, wording: Wording) {
  const { t } = wording;
  const { sizeBasis } = state.order;
  const offset = openingOffset(sizeBasis);
  const basisName = t(`door.basis.${sizeBasis.kind}`);
  const basis =
    offset.widthMm === 0 && offset.heightMm === 0
      ? basisName
      : t('listExport.basis', { name: basisName, width: signed(offset.widthMm), height: signed(offset.heightMm) });
  const unmeasured = t('door.status.unmeasured');

  const measured =
    (dimension: Dimension): Result =>
    (_, { findings }) =>
      findings[dimension]?.governing.valueMm ?? '';

  const deviation =
    (dimension: Dimension): Result =>
    (_, { findings: { [dimension]: finding } }) =>
      tinted(finding?.deviationMm ?? '', finding?.level !== 'ok' && finding?.level);

  const points =
    (dimension: Dimension): Result =>
    (door) => {
      const taken = POINTS[dimension].filter((point) => door[point]);
      if (taken.length < 2) return '';
      return joined(taken.map((point) => `${t(`door.point.${point}`)} ${door[point]?.valueMm ?? ''}`));
    };

  function sourceOf({ source, origin }: Measurement): string {
    const name = t(`door.source.${source}`);
    return origin ? `${name} (${origin.doorNumber} ${t(`door.dimension.${origin.dimension}`)})` : name;
  }

  const results: Record<ResultKey, Result> = {
    width: measured('width'),
    height: measured('height'),
    wall: measured('wall'),
    widthPoints: points('width'),
    heightPoints: points('height'),
    wallPoints: points('wall'),
    widthDeviation: deviation('width'),
    heightDeviation: deviation('height'),
    wallDeviation: deviation('wall'),
    status: (door, assessment) => {
      const inConflict = doorIdsInConflict(state).has(door.id);
      const level = assessment.status !== 'unmeasured' && assessment.status;
      const isOpen = assessment.incomplete || Boolean(door.obstacle ?? door.recheck);
      const words = joined([
        inConflict && t('door.conflict'),
        level ? wording.status(assessment) : unmeasured,
        DIMENSIONS.some((dimension) => assessment.findings[dimension]?.belowModular) && t('door.belowModular'),
        door.obstacle && t(`door.obstacle.${door.obstacle}`),
        door.recheck && t(`door.recheck.${door.recheck}`),
      ]);
      return tinted(words, inConflict || level === 'error' ? 'error' : isOpen ? 'warning' : level);
    },
    listing: (door) => {
      if (door.dropped) return tinted(t('door.dropped'), 'error');
      return isAddedOnSite(door) ? tinted(t('door.addedOnSite'), 'changed') : '';
    },
    source: (_, { findings }) => {
      const sources = DIMENSIONS.flatMap((dimension) => {
        const finding = findings[dimension];
        return finding ? { dimension, name: sourceOf(finding.governing) } : [];
      });
      if (sources.every(({ name }) => name === sources[0]?.name)) return sources[0]?.name ?? '';
      return joined(sources.map(({ dimension, name }) => `${t(`door.dimension.${dimension}`)}: ${name}`));
    },
    datum: (_, { findings }) => {
      const { reference, valueMm = 0 } = findings.height?.governing ?? {};
      if (!reference) return '';
      return `${t(`door.datum.${reference.datum}`)}: ${reference.readingMm} ${signed(reference.offsetMm)} = ${valueMm}`;
    },
    basis: () => basis,
    changes: (door) => {
      const changes = changedFields(door).map(
        (field) => `${t(`door.field.${field}`)}: ${wording.nominalChange(door, field)}`,
      );
      return tinted(joined(changes), changes.length > 0 && 'changed');
    },
    decision: (_, { acceptedReason }) => (acceptedReason ? `${t('listExport.accepted')}: ${acceptedReason}` : ''),
    report: ({ reported, reportIssue, reportText }) =>
      reported
        ? [t(reportIssue ? 'listExport.issue' : 'listExport.reported'), reportText].filter(Boolean).join(': ')
        : '',
    notes: (door) => joined(attachmentsOf(state, door.id).map(({ text }) => text)),
  };

  const keys = Object.keys(results) as ResultKey[];
  return {
    headers: keys.map((key) => t(`listExport.column.${key}`)),
    cellsOf: (door: Door) => {
      const assessment = assess(door, state.order);
      return keys.map((key) => results[key](door, assessment));
    },
  };
}
