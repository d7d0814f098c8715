import { changedFields, isAddedOnSite, type Door } from '../../domain/doors/door';
import { assess, type Assessment } from '../../domain/measuring/assessment';
import { DIMENSIONS, POINTS, type Dimension, type Measurement } from '../../domain/measuring/measurement';
import { attachmentsOf, doorIdsInConflict } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { openingOffset } from '../../domain/sizes/basis';
import { TOPICS } from '../../i18n/i18n';
import type { Wording } from '../../i18n/wording';
import { tinted, type SheetCell } from './sheet';

type ResultKey = keyof typeof TOPICS.listExport.en.column;
type Result = (door: Door, assessment: Assessment) => SheetCell;

const joined = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' | ');
const signed = (valueMm: number) => `${valueMm < 0 ? '−' : '+'} ${Math.abs(valueMm)}`;

/** What the site found, in the columns that follow the maker's. */
export function resultColumns(state: OrderState, wording: Wording) {
  const { t, language } = wording;
  // Looking each word up through `t` would take most of a large export's time.
  const [words, own] = [TOPICS.door[language], TOPICS.listExport[language]];
  const { sizeBasis } = state.order;
  const offset = openingOffset(sizeBasis);
  const basisName = words.basis[sizeBasis.kind];
  const basis =
    offset.widthMm === 0 && offset.heightMm === 0
      ? basisName
      : t('listExport.basis', { name: basisName, width: signed(offset.widthMm), height: signed(offset.heightMm) });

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
      const taken = POINTS[dimension].flatMap((point) =>
        door[point] ? `${words.point[point]} ${door[point].valueMm}` : [],
      );
      return taken.length > 1 ? joined(taken) : '';
    };

  function sourceOf({ source, origin }: Measurement): string {
    const name = words.source[source];
    return origin ? `${name} (${origin.doorNumber} ${words.dimension[origin.dimension]})` : name;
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
      const marks = joined([
        inConflict && words.conflict,
        level ? wording.status(assessment) : words.status.unmeasured,
        DIMENSIONS.some((dimension) => assessment.findings[dimension]?.belowModular) && words.belowModular,
        door.obstacle && words.obstacle[door.obstacle],
        door.recheck && words.recheck[door.recheck],
      ]);
      return tinted(marks, inConflict || level === 'error' ? 'error' : isOpen ? 'warning' : level);
    },
    listing: (door) => {
      if (door.dropped) return tinted(words.dropped, 'error');
      return isAddedOnSite(door) ? tinted(words.addedOnSite, 'changed') : '';
    },
    source: (_, { findings }) => {
      const sources = DIMENSIONS.flatMap((dimension) => {
        const finding = findings[dimension];
        return finding ? { dimension, name: sourceOf(finding.governing) } : [];
      });
      if (sources.every(({ name }) => name === sources[0]?.name)) return sources[0]?.name ?? '';
      return joined(sources.map(({ dimension, name }) => `${words.dimension[dimension]}: ${name}`));
    },
    datum: (_, { findings }) => {
      const { reference, valueMm = 0 } = findings.height?.governing ?? {};
      if (!reference) return '';
      return `${words.datum[reference.datum]}: ${reference.readingMm} ${signed(reference.offsetMm)} = ${valueMm}`;
    },
    basis: () => basis,
    changes: (door) => {
      const changes = changedFields(door).map(
        (field) => `${words.field[field]}: ${wording.nominalChange(door, field)}`,
      );
      return tinted(joined(changes), changes.length > 0 && 'changed');
    },
    decision: (_, { acceptedReason }) => (acceptedReason ? `${own.accepted}: ${acceptedReason}` : ''),
    report: ({ reported, reportIssue, reportText }) =>
      reported ? [reportIssue ? own.issue : own.reported, reportText].filter(Boolean).join(': ') : '',
    notes: (door) => joined(attachmentsOf(state, door.id).map(({ text }) => text)),
  };

  const keys = Object.keys(results) as ResultKey[];
  return {
    headers: keys.map((key) => own.column[key]),
    cellsOf: (door: Door) => {
      const assessment = assess(door, state.order);
      return keys.map((key) => results[key](door, assessment));
    },
  };
}
