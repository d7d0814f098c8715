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

function optionsOf({ plan, pin, hit }: Placement): Option[] {
  const others = pin.match?.hits.filter(({ page, x, y }) => page !== hit.page || x !== hit.x || y !== hit.y) ?? [];
  return [hit, ...others].map((each) => ({ plan, hit: each }));
}

function questionAbout(shown: Placement, all: Placement[]): Question | null {
  const { placed, match } = shown.pin;
  if (placed && !placed.carried) return null;
  const rivals = all.filter(({ pin }) => pin !== shown.pin);
  if (!placed && !match?.ask && rivals.length === 0) return null;
  const options = [shown, ...rivals].flatMap(optionsOf);
  const reason = placed ? 'carried' : options.length > 1 ? 'repeated' : 'doubtful';
  return { reason, options, confidence: (match?.confidence ?? 0) / (rivals.length + 1) };
}

const questionsAmong = memoize((plans: OrderState['plans'], floors: OrderState['floors'], pins: OrderState['pins']) => {
  const state = { plans, floors, pins };
  const all = groupBy(
    currentPlans(state).flatMap(({ id }) => placementsOn(state, id)),
    ({ doorId }) => doorId,
  );
  const questions = new Map<string, Question>();
  for (const [doorId, placement] of currentPlacements(state)) {
    const question = questionAbout(placement, all.get(doorId) ?? []);
    if (question) questions.set(doorId, question);
  }
  return questions;
});

/** By door id: the numbers that appear more than once, on one PDF or several, look doubtful, or were carried over. */
export function questionsOf({ plans, floors, pins }: OrderState): ReadonlyMap<string, Question> {
  return questionsAmong(plans, floors, pins);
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
