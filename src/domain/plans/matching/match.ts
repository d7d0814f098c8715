import { groupBy } from '../../group-by';
import { spotFromPoint } from '../geometry';
import type { Hit, Match } from '../pin';
import { assignSizes } from './assign-sizes';
import { familyOf, isDistinctive, patternOf } from './numbers';
import type { Survey } from './survey';
import { judge, rank, type Candidate } from './verdict';

/** A type mark can stand at every door of a floor. More than this many are no choice that anyone could make. */
const MOST_HITS = 24;

/** A number as the plan writes it, and where. */
export interface Tag {
  number: string;
  hit: Hit;
}

export interface Findings {
  /** By normalised door number. */
  matches: [key: string, match: Match][];
  /** Tags that look like the doors' and are not in the list. */
  unlisted: Tag[];
  /** What else could be offered for a door without a pin. */
  leftovers: Tag[];
}

/** `T-1.07` gives `t-9.9`: its letters tell it from the window `F-1.07`. Those of a wing or a leaf may differ. */
const buildOf = (key: string) => key.replace(/\d+/g, '9').replace(/(?<=9\W?)\p{L}$/u, '');

/** Tells whether an unlisted label is drawn and built like the tags that are sure. */
function tagTest(candidates: Candidate[]): (candidate: Candidate) => boolean {
  const traitOf = ({ key, outline }: Candidate) => {
    if (outline && outline.shape !== 'box') return familyOf(key);
    return isDistinctive(key) ? buildOf(key) : patternOf(key);
  };
  const sure = candidates.filter(({ listed, verdict }) => listed && verdict === 'sure');
  const traits = new Map(
    Array.from(
      groupBy(sure, ({ style }) => style),
      ([style, tags]) => [style, new Set(tags.map(traitOf))],
    ),
  );
  return (candidate) => candidate.verdict === 'sure' && Boolean(traits.get(candidate.style)?.has(traitOf(candidate)));
}

/** Finds the doors on one PDF from the surveys of its pages. */
export function matchPlan(surveys: Survey[]): Findings {
  const candidates = judge(surveys.flatMap(({ sightings }) => sightings));
  const looksLikeTag = tagTest(candidates);
  const unlisted = candidates.filter((candidate) => !candidate.listed && looksLikeTag(candidate));
  const rankings = [
    ...groupBy(
      candidates.filter(({ listed }) => listed),
      ({ key }) => key,
    ),
  ].flatMap(([key, ofNumber]) => {
    const ranking = rank(ofNumber);
    return ranking ? { key, ...ranking } : [];
  });

  // A room stamp that lost to the tag must not take the size of the door beside it.
  const tags = [
    ...unlisted,
    ...rankings.flatMap(({ hits }) =>
      hits.filter(({ doubt, style }, index) => index === 0 || (!doubt && style === hits[0]?.style)),
    ),
  ];
  const tagsByPage = groupBy(tags, ({ page }) => page);
  const pages = new Map(
    surveys.map((survey) => [survey.page, { survey, sizes: assignSizes(survey, tagsByPage.get(survey.page) ?? []) }]),
  );
  const hitsAt = (candidate: Candidate): Hit[] => {
    const page = pages.get(candidate.page);
    const size = page?.sizes.get(candidate);
    return page ? [{ ...spotFromPoint(page.survey, candidate), ...(size && { size }) }] : [];
  };
  const tagsAt = (candidate: Candidate): Tag[] => hitsAt(candidate).map((hit) => ({ number: candidate.text, hit }));

  const settled = new Set([...rankings, ...unlisted].map(({ key }) => key));
  const isLeftOver = ({ key, doubt }: Candidate) =>
    !settled.has(key) && (!doubt || doubt === 'room' || isDistinctive(key));
  return {
    matches: rankings.map(({ key, hits, confidence, ask }) => [
      key,
      { hits: hits.slice(0, MOST_HITS).flatMap(hitsAt), confidence, ask },
    ]),
    unlisted: unlisted.flatMap(tagsAt),
    leftovers: candidates.filter(isLeftOver).flatMap(tagsAt),
  };
}
