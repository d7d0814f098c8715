// The words that English, German and Dutch drawings put beside numbers.

const anyOf = (words: string) => words.trim().split(/\s+/).join('|');

/** What a door's own stamp says about it. */
const DOOR_WORD = new RegExp(
  `(tür|türe|tor|door|deur|zarge|kozijn)$|^(${anyOf(`
    tuer türnr nummer number mark merk pos typ type din links rechts left right flg holz stahl glas alu wood timber
    steel glass hout staal min mins rated fire smoke exist existing new bestand neu ssk wbdbo dss vds dts obts
  `)})$`,
  'i',
);

/** The words of a text that could name a room or be part of a sentence. */
export function plainWordsIn(text: string): string[] {
  return (text.match(/(?<![\p{L}\d])(\p{L}{3,}|wc)(?![\p{L}\d])/giu) ?? []).filter((word) => !DOOR_WORD.test(word));
}

const AREA_UNIT = String.raw`(m²|m2|qm|s\.?f|sq\.? ?(ft|m)|ft²)(?![\p{L}\d])`;
export const AREA = new RegExp(String.raw`\d ?${AREA_UNIT}|^(a|f|n[gr]?f|fläche|area|opp\.?) ?[:=] ?\d`, 'iu');
export const UNIT_AT_START = new RegExp(String.raw`^(${AREA_UNIT}|(mm|cm|m|kg|db|stg)\b|[%°'"]|\d+/\d+")`, 'iu');

/** Feet before inches, a sign, a factor, or the name of a level. */
export const MEASURE_AT_END = /(['’] ?-|[=+±ø]|\d ?[x×]|\b(brh|[ou]k\w*|l?rh):?)$/i;

/** A sill height marks a window; the others mark holes in walls and slabs. */
export const NOT_A_DOOR =
  /(?<!\p{L})(brh|br\.?h|rbh|fbh|fph|rph|brüst\p{L}*|sill|borstw\p{L}*|fenster|window|wd|dd|bd|ws)(?!\p{L})/iu;

export const SHEET_NUMBER = /^[a-z]{1,2}\d?[-. ]?\d{1,3}([.-]\d{1,2})?[a-z]?$/i;
/** The German fire ratings, which a list that counts T1, T2 and so on also has as door numbers. */
export const FIRE_RATING = /^t[369]0$/i;
export const RATING = /^(t|f|ei|ew|fd|rc|rs)\d? ?-?\d/i;

export const NUMBER_HEADER = /^((door|tür|deur|opening)[- ]?)?(no|nr|num|number|nummer|mark|merk|tag|id|pos|#)\.?:?$/i;
