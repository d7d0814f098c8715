import { naturalKey, normaliseNumber, sortByKey } from '../doors/number';
import { groupBy } from '../group-by';
import { doorByNumber } from '../order/doors';
import type { OrderState } from '../order/state';
import type { Findings, Tag } from './matching/match';
import { looseKeyOf } from './matching/numbers';
import type { Spot } from './pin';
import { currentPlacements } from './placements';
import type { Plan } from './plan';

export interface PlanTag extends Tag {
  planId: string;
}

export interface Suggestions {
  /** For each unplaced number that has any, the texts that could be meant for it, the closest first. */
  nearMisses: [number: string, tags: PlanTag[]][];
  /** Tags that look like door numbers and are not in the list, each number once. */
  unlisted: PlanTag[];
}

const MOST_NEAR_MISSES = 3;

/** Ways in which a list and a plan write one number differently, from the slightest. */
const SPELLINGS = [
  looseKeyOf,
  (key: string) => looseKeyOf(key).replace(/(?<=\d)\p{L}$/u, ''),
  (key: string) => looseKeyOf(key).replace(/^(t|d|tür|door)(?=\d)/, ''),
];

/** What the user is offered where matching, which takes only the exact number, has left something over. */
export function suggest(plans: (Omit<Findings, 'matches'> & { planId: string })[], unplaced: string[]): Suggestions {
  const tagsOf = (kind: 'unlisted' | 'leftovers') =>
    plans.flatMap((plan) => plan[kind].map((tag) => ({ ...tag, planId: plan.planId })));
  const unlisted = tagsOf('unlisted');
  const spare = [...unlisted, ...tagsOf('leftovers')];
  const lookUps = SPELLINGS.map((spell) => {
    const bySpelling = groupBy(spare, ({ number }) => spell(normaliseNumber(number)));
    return (number: string) => bySpelling.get(spell(normaliseNumber(number)))?.slice(0, MOST_NEAR_MISSES) ?? [];
  });
  const nearMissesOf = (number: string) =>
    [...new Set(lookUps.flatMap((lookUp) => lookUp(number)))].slice(0, MOST_NEAR_MISSES);
  const firsts = Array.from(groupBy(unlisted, ({ number }) => normaliseNumber(number)).values(), ([first]) => first);
  return {
    nearMisses: unplaced
      .map((number): [string, PlanTag[]] => [number, nearMissesOf(number)])
      .filter(([, tags]) => tags.length > 0),
    unlisted: sortByKey(firsts, ({ number }) => naturalKey(number)),
  };
}

export interface OpenTag extends Tag {
  plan: Plan;
}

/** Without the tags that have since been given a pin or been added as a door. */
export function stillOpen(state: OrderState, { nearMisses, unlisted }: Suggestions) {
  const placeKey = (planId: string, { page, x, y }: Spot) => [planId, page, x, y].join();
  const pinned = new Set(Array.from(currentPlacements(state).values(), ({ plan, hit }) => placeKey(plan.id, hit)));
  const open = (tags: PlanTag[]) =>
    tags.flatMap(({ planId, number, hit }): OpenTag[] => {
      const plan = state.plans.get(planId);
      return plan && !pinned.has(placeKey(planId, hit)) ? [{ plan, number, hit }] : [];
    });
  return {
    nearMisses: new Map(nearMisses.map(([number, tags]) => [number, open(tags)])),
    unlisted: open(unlisted).filter(({ number }) => !doorByNumber(state, number)),
  };
}
