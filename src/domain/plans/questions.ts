import type { Door } from '../doors/door';
import { groupBy } from '../group-by';
import { memoize } from '../memoize';
import { activeDoors } from '../order/doors';
import type { OrderState } from '../order/state';
import type { Hit } from './pin';
import { currentPlacements, currentPlans, placementsOn, type Placement } from './placements';
import type { Plan } from './plan';

export interface Option {
  plan: Plan;
  hit: Hit;
}

/** A pin that waits for the user's word. */
export interface Question {
  reason: 'repeated' | 'doubtful' | 'carried';
  /** The first is where the pin is now. */
  options: Option[];
  confidence: number;
}

/** At most this sure is a hit that reads as a room or a note. It is no rival to a sure tag on another PDF. */
const LAST_RESORT = 0.3;

function optionsOf({ plan, pin, hit }: Placement): Option[] {
  const others = pin.match?.hits.filter(({ page, x, y }) => page !== hit.page || x !== hit.x || y !== hit.y) ?? [];
  return [hit, ...others].map((each) => ({ plan, hit: each }));
}

function questionAbout(shown: Placement, all: Placement[]): Question | null {
  const { placed, match } = shown.pin;
  if (placed && !placed.carried) return null;
  const isSure = !placed && !match?.ask;
  const rivals = all.filter(({ pin }) => pin !== shown.pin && (!isSure || (pin.match?.confidence ?? 1) > LAST_RESORT));
  if (isSure && rivals.length === 0) return null;
  const options = [shown, ...rivals].flatMap(optionsOf);
  const reason = placed ? 'carried' : options.length > 1 ? 'repeated' : 'doubtful';
  return { reason, options, confidence: (match?.confidence ?? 0) / (rivals.length + 1) };
}

// The placements stay the same object while doors are measured, and so do the questions.
const memoOf = memoize((_placements: object): { questions?: Map<string, Question> } => ({}));

/** By door id: the numbers that appear more than once, on one PDF or several, look doubtful, or were carried over. */
export function questionsOf(state: OrderState): ReadonlyMap<string, Question> {
  const shown = currentPlacements(state);
  const memo = memoOf(shown);
  if (memo.questions) return memo.questions;
  const all = groupBy(
    currentPlans(state).flatMap(({ id }) => placementsOn(state, id)),
    ({ doorId }) => doorId,
  );
  memo.questions = new Map();
  for (const [doorId, placement] of shown) {
    const question = questionAbout(placement, all.get(doorId) ?? []);
    if (question) memo.questions.set(doorId, question);
  }
  return memo.questions;
}

export interface ReviewItem extends Question {
  door: Door;
}

/** The least sure first. */
export function reviewList(state: OrderState): ReviewItem[] {
  const questions = questionsOf(state);
  return activeDoors(state)
    .flatMap((door) => {
      const question = questions.get(door.id);
      return question ? { ...question, door } : [];
    })
    .sort((a, b) => a.confidence - b.confidence);
}
