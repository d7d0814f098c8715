import { groupBy } from '../../group-by';
import type { Outline } from '../page-text';
import { groupByLook, type Look } from './looks';
import type { Sighting } from './survey';

/** The sightings of a plan that look alike, weighed as its door tags. */
export interface Style {
  look: Look;
  /** The listed numbers that it shows without a doubt. */
  keys: Set<string>;
  /** How many sightings it has, listed or not. */
  count: number;
  /** From 0 to 1, where 1 is the plan's likeliest style. */
  weight: number;
  /** It is taken for the plan's door tag. */
  trusted: boolean;
}

/** By convention doors are tagged in pills and circles, windows and wall types in hexagons and diamonds. */
const CONVENTION: Record<Outline['shape'], number> = { pill: 2, circle: 1.5, box: 1.2, hexagon: 1, diamond: 1 };

const FEWEST_TAGS = 3;

const keysOf = (sightings: Sighting[]) =>
  new Set(sightings.flatMap(({ listed, doubt, key }) => (listed && !doubt ? key : [])));

/** A door is tagged once on a sheet. Keynotes, wall types and window marks recur. */
function uniqueness(members: Sighting[]): number {
  return new Set(members.map(({ page, key }) => `${page} ${key}`)).size / members.length;
}

/** Each number has one vote, shared among the styles that show it, so the tags that are sure count most. */
function weigh(groups: [Sighting, ...Sighting[]][]) {
  const drafts = groups.map((members) => ({ members, look: members[0], keys: keysOf(members) }));
  const showings = groupBy(
    drafts.flatMap(({ keys }) => [...keys]),
    (key) => key,
  );
  return drafts
    .map((draft) => {
      const votes = [...draft.keys].reduce((sum, key) => sum + 1 / (showings.get(key)?.length ?? 1), 0);
      const convention = draft.look.outline ? CONVENTION[draft.look.outline.shape] : 1;
      return { ...draft, votes: votes * convention * Math.sqrt(uniqueness(draft.members)) };
    })
    .sort((a, b) => b.votes - a.votes);
}

/**
 * Finds each sighting's style. A weaker style is trusted too where it tags other doors on sheets of its own,
 * as when a set comes from two offices.
 */
export function stylesOf(sightings: Sighting[]): Map<Sighting, Style> {
  const weighed = weigh(groupByLook(sightings, (sighting) => sighting));
  const mostVotes = Math.max(1, weighed[0]?.votes ?? 0);
  const [takenKeys, takenPages] = [new Set<string>(), new Set<number>()];
  const styles = new Map<Sighting, Style>();
  for (const { members, look, keys, votes } of weighed) {
    const fresh = members.filter(({ key, page, doubt }) => !doubt && !takenKeys.has(key) && !takenPages.has(page));
    // A list may name few of a plan's doors. The pills around the others still show what a tag looks like.
    const isPillOfMany = look.outline?.shape === 'pill' && keysOf(fresh).size > 0 && fresh.length >= FEWEST_TAGS;
    const style = {
      look,
      keys,
      count: members.length,
      weight: votes / mostVotes,
      trusted: isPillOfMany || keysOf(fresh).size >= FEWEST_TAGS,
    };
    for (const member of members) {
      styles.set(member, style);
      if (!style.trusted || !member.listed || member.doubt) continue;
      takenKeys.add(member.key);
      takenPages.add(member.page);
    }
  }
  return styles;
}

/** Whether another style shows half of this one's numbers too: windows that count like doors, or a legend. */
export function isEchoed(style: Style, others: Style[]): boolean {
  const sharedWith = (other: Style) => [...other.keys].filter((key) => style.keys.has(key)).length;
  return others.some((other) => other !== style && sharedWith(other) >= Math.max(2, style.keys.size / 2));
}
