import type { Attachment } from '../attachments/attachment';
import { batches } from '../batches';
import { isAddedOnSite, reportDotOf, type Door } from '../doors/door';
import { DOOR_FILTERS } from '../doors/filters';
import { assess } from '../measuring/assessment';
import { attachmentsOf } from '../order/doors';
import type { Order } from '../order/order';
import type { OrderState } from '../order/state';
import { currentPlans } from '../plans/placements';
import { floorId, type Plan } from '../plans/plan';
import { inParts, type PartNumber } from './parts';
import {
  chosenFloors,
  orderedChanges,
  tallyOf,
  type FloorChoice,
  type SurveyedDoor,
  type Tally,
} from './surveyed-door';

const MOST_PHOTOS_IN_A_PART = 1000;

/** Each door brings a picture of the plan. */
const MOST_DOORS_IN_A_PART = 1000;

export interface ReportOptions {
  floors: FloorChoice;
  includeGeneral: boolean;
}

/** A door's section of the report or, without a door, the general pictures and notes. */
export interface Entry {
  surveyed: SurveyedDoor | null;
  attachments: Attachment[];
}

/** A line in one of the report's tables, with the part that holds the door's section if it has one. */
export type Mention = SurveyedDoor & { part?: number };

/** One PDF. Every part has the summary; the first has the tables. */
export interface ReportPart extends PartNumber {
  order: Order;
  wholeOrder: boolean;
  total: Tally;
  floors: (Tally & { label: string })[];
  plans: Plan[];
  openCount: number;
  open: Mention[];
  /** Accepted deviations, changes, and doors added on site, where nothing is open. */
  settled: Mention[];
  entries: Entry[];
}

const flagsIssue = ({ door }: SurveyedDoor) => reportDotOf(door) === 'issue';
const isPhoto = ({ photo }: Attachment) => photo;

export function photoCount({ attachments }: Entry): number {
  return attachments.filter(isPhoto).length;
}

/** What somebody has to act on, gravest first. Doors that simply wait for their turn are only counted. */
function openIssues(state: OrderState, doors: SurveyedDoor[]): Set<SurveyedDoor> {
  const byDoor = new Map(doors.map((surveyed) => [surveyed.door, surveyed]));
  const deviating = DOOR_FILTERS.openDeviation(state);
  const isError = (door: Door) => assess(door, state.order).status === 'error';
  const { conflict, recheck, obstructed, incomplete } = DOOR_FILTERS;
  const matters = [
    conflict(state),
    deviating.filter(isError),
    deviating,
    recheck(state),
    obstructed(state),
    incomplete(state),
  ];
  return new Set([...doors.filter(flagsIssue), ...matters.flat().flatMap((door) => byDoor.get(door) ?? [])]);
}

function isSettled({ door }: SurveyedDoor, order: Order): boolean {
  return Boolean(assess(door, order).acceptedReason) || orderedChanges(door).length > 0 || isAddedOnSite(door);
}

/** One entry as a rule; none if nothing is reported; several if its photos alone overfill a part. */
function entriesFor(state: OrderState, surveyed: SurveyedDoor | null): Entry[] {
  const shown = attachmentsOf(state, surveyed?.door.id ?? null).filter(({ inReport }) => inReport);
  if (shown.length === 0) return surveyed?.door.reported ? [{ surveyed, attachments: [] }] : [];
  return batches(shown, MOST_PHOTOS_IN_A_PART).map((attachments) => ({ surveyed, attachments }));
}

/** All that the site report holds. What is not in here reaches neither a page nor the file. */
export function siteReportParts(state: OrderState, options: ReportOptions): ReportPart[] {
  const { order } = state;
  const floors = chosenFloors(state, options.floors);
  const doors = floors.flatMap((floor) => floor.doors);
  const open = openIssues(state, doors);
  const others = doors.filter((surveyed) => !open.has(surveyed));

  const entries = [...open, ...others, ...(options.includeGeneral ? [null] : [])].flatMap((of) =>
    entriesFor(state, of),
  );
  const [first = [], ...further] = inParts(
    entries,
    { weigh: photoCount, most: MOST_PHOTOS_IN_A_PART },
    { weigh: ({ surveyed }) => (surveyed ? 1 : 0), most: MOST_DOORS_IN_A_PART },
  );
  const parts = [first, ...further];
  const partOf = new Map<Entry['surveyed'], number>();
  for (const [index, part] of parts.entries())
    for (const { surveyed } of part) if (!partOf.has(surveyed)) partOf.set(surveyed, index + 1);
  const mention = (surveyed: SurveyedDoor): Mention => ({ ...surveyed, part: partOf.get(surveyed) });

  const pinnedOn = new Set(doors.map(({ pin }) => pin?.planId));
  const isUsed = (plan: Plan) => pinnedOn.has(plan.id) || (options.floors?.includes(floorId(plan.floorLabel)) ?? true);
  const summary = {
    order,
    wholeOrder: options.floors === null,
    total: tallyOf(doors, order),
    floors: floors.map(({ label, tally }) => ({ label, ...tally })),
    plans: currentPlans(state).filter(isUsed),
    openCount: open.size,
  };
  return parts.map((entriesOfPart, index) => ({
    ...summary,
    part: index + 1,
    parts: parts.length,
    open: index === 0 ? Array.from(open, mention) : [],
    settled: index === 0 ? others.filter((surveyed) => isSettled(surveyed, order)).map(mention) : [],
    entries: entriesOfPart,
  }));
}
