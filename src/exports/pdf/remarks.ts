import { isAddedOnSite } from '../../domain/doors/door';
import { assess } from '../../domain/measuring/assessment';
import { DIMENSIONS } from '../../domain/measuring/measurement';
import type { Order } from '../../domain/order/order';
import { orderedChanges, type SurveyedDoor } from '../../domain/report/surveyed-door';
import type { Wording } from '../../i18n/wording';
import { INKS } from './styles';

/** What the plan and the report say about a door, in the same few words. */
export interface Remark {
  text: string;
  colour: string;
}

function deviationRemarks({ door }: SurveyedDoor, order: Order, wording: Wording): Remark[] {
  const { findings } = assess(door, order);
  return DIMENSIONS.flatMap((dimension) => {
    const finding = findings[dimension];
    if (!finding?.deviationMm || finding.level === 'ok') return [];
    return { text: wording.deviation(dimension, finding.deviationMm), colour: INKS[finding.level] };
  });
}

export function stateRemarks({ door, inConflict }: SurveyedDoor, order: Order, { t }: Wording): Remark[] {
  const { incomplete, acceptedReason } = assess(door, order);
  const remarks: [string | false | null | undefined, string][] = [
    [acceptedReason && t('pdf.accepted'), INKS.ok],
    [inConflict && t('pdf.conflict'), INKS.error],
    [incomplete && t('pdf.incomplete'), INKS.warning],
    [door.obstacle && t(`door.obstacle.${door.obstacle}`), INKS.warning],
    [door.recheck && t(`door.recheck.${door.recheck}`), INKS.warning],
    [isAddedOnSite(door) && t('door.addedOnSite'), INKS.blue],
    [door.dropped && t('door.dropped'), INKS.muted],
  ];
  return remarks.flatMap(([text, colour]) => (text ? { text, colour } : []));
}

export function allRemarks(surveyed: SurveyedDoor, order: Order, wording: Wording): Remark[] {
  const changes = orderedChanges(surveyed.door).map((field) => ({
    text: `${wording.t(`door.field.${field}`)} ${wording.nominalChange(surveyed.door, field)}`,
    colour: INKS.blue,
  }));
  return [...deviationRemarks(surveyed, order, wording), ...stateRemarks(surveyed, order, wording), ...changes];
}
