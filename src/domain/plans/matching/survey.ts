import { groupBy } from '../../group-by';
import { distance, type Frame, type Point } from '../geometry';
import { indexFrames } from '../grid';
import type { PageText } from '../page-text';
import type { PageSize } from '../plan';
import { doubtsAbout, type Doubt } from './cues';
import { labelsOn, type Label } from './labels';
import type { Look } from './looks';
import type { NumberIndex } from './numbers';
import { withoutScheduleRows } from './schedule';
import { sheetOf, type Sheet } from './sheet';
import { scaleOf, statedSizesOn, type StatedSize } from './stated-sizes';

/** A label with what speaks against it. */
export interface Sighting extends Frame, Look, Pick<Label, 'text' | 'key' | 'listed'> {
  page: number;
  doubt?: Doubt;
}

/** A text that occurs once on its page, by which another version of the page can be laid over it. */
export interface Landmark extends Point {
  text: string;
}

/** The little that matching needs of a page. */
export interface Survey extends PageSize {
  page: number;
  hasText: boolean;
  scale: number;
  sightings: Sighting[];
  sizes: StatedSize[];
  landmarks: Landmark[];
}

const LANDMARK_REACH_PT = 200;

/** The title block stays put when the drawing shifts, so only texts near the doors count. */
function landmarksOn({ phrases }: Sheet, tags: Sighting[]): Landmark[] {
  const near = indexFrames(tags);
  const isNearTag = (point: Point) =>
    near(point, LANDMARK_REACH_PT).some((tag) => distance(tag, point) < LANDMARK_REACH_PT);
  return [...groupBy(phrases, ({ text }) => text).values()]
    .filter(([phrase, twin]) => !twin && (tags.length === 0 || isNearTag(phrase)))
    .map(([{ text, x, y }]) => ({ text, x, y }));
}

export function surveyPage(text: PageText, index: NumberIndex): Survey {
  const sheet = sheetOf(text);
  const { page, widthPt, heightPt, phrases } = sheet;
  const labels = withoutScheduleRows(sheet, labelsOn(sheet, index));
  const doubts = doubtsAbout(sheet, labels);
  const sightings = labels
    .filter((label) => label.listed || !doubts.get(label))
    .map((label): Sighting => {
      const { x, y, angleDeg, sizePt, lengthPt, text, key, listed, phrase } = label;
      return {
        x,
        y,
        angleDeg,
        sizePt,
        lengthPt,
        text,
        key,
        listed,
        page,
        pen: phrase.pen,
        outline: phrase.outline,
        doubt: doubts.get(label),
      };
    });
  return {
    page,
    widthPt,
    heightPt,
    hasText: phrases.length > 0,
    scale: scaleOf(sheet),
    sightings,
    sizes: sightings.length > 0 ? statedSizesOn(sheet) : [],
    landmarks: landmarksOn(
      sheet,
      sightings.filter(({ listed, doubt }) => listed && !doubt),
    ),
  };
}
