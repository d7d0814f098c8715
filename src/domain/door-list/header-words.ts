import type { Unit } from '../sizes/millimetres';

/**
 * German and English header words by what they mean. A stem matches inside a compound
 * ("Rohbaubreite") unless it is bounded, and where two start at one letter the earlier wins.
 */
const MEANINGS = {
  // What exporting programs and forms put around the words that count.
  filler:
    /\b(?:in|of|and|und|der|x|[mc]?m|(?:milli|[cz]enti)?met(?:er|re)s?|inch(?:es)?|zoll|feet|ft|length|other|text|string|double|zeichenfolge|instance|identity|data|ifc|qto|pset|base|quantities|common|home|building|related|neue?|new|full|vollstae?ndige|general|allgemeine?|angaben|daten|ab|okff|okffb|ffl)\b|overall|gesamt|ursprungs|\bsoll/,
  // "Rohbauhöhe inkl. Bodenaufbau" and "Höhe bis UK Sturz" are still heights of the door.
  unknown: /\b(?:(?:in|ex)[ck]l[a-z]*|zzgl|ohne|mit|bis|with(?:out)?) (?:[uo]k )?(?!zarge|rahmen|frame)[a-z]+(?: up)?/,
  // Parts and facts that have a number, a type or a size which is not the door's.
  part: /\b(?:alte?|old|previous|head|trim|stile|rail|count|qty|fire(?! door)|lock|host)\b|aperture|(?:over|side) ?panel|flucht[a-z]*|sill|glass?|glazing|vision|louv|transom|side ?li|fanlight|hardware|handle|hinge|closer|finish(?!ed opening)|threshold|undercut|quantity|bruestung|brustung|sturz|schwelle|oberlicht|seitenteil|ausschnitt|drue?cker|griff|\bband|schloss|zylinder|schliess|beschlag|garnitur|anzahl|belag|fenster|window/,
  buildUp: /(?:fuss)?bodenaufbau|\bfb ?aufbau|\baufbau(?=hoe?he)|build ?up|\bfba\b/,
  throat: /maulweite|throat|jamb depth|\b(?:mw|ws|wd|wst)\b/,
  handing: /(?:an|auf)schlags?(?:richtung|seite)?|oe?ffnungsrichtung|\bdin(?: ?richtung)?\b|\bhand(?:ing)?\b|swing/,
  modular: /(?:roh)?(?:bau)?richt(?=mass|breite|hoe?he)|\b(?:brm|rr)\b|nominal|modular/,
  structural:
    /(?:rohbau|mauer|architektur)(?:licht(?:e|es)?)?|\broh(?:b?\b|(?=mass|breite|hoe?he))|wandoe?ffnungs?|nenn(?=mass|breite|hoe?he)|rough|\bstruct(?:ural)?|masonry|wall ?(?:opening|hole)|\b(?:rbm?|rbl|rm|[srm] ?o)(?=\b|width|height)/,
  frame: /zargen?(?:falz|aussen)?|rahmen(?:aussen)?|\bstock(?!werk)|frame|\bo f\b/,
  leaf: /blatt|flue?gel|leaf|leaves|panel|slab|master|slave/,
  clear: /durchg(?:angs?)?|licht(?:e[sr]?)?|clear|passage|egress|finished(?= opening)|\b(?:dm|ld|dl|stl)\b/,
  opening: /oe?ffnungs?|opening|\bopn?g\b/,
  width: /breite|weite|width|\b(?:t?b|br|w|wdth)\b/,
  height: /hoe?he|height|\b(?:t?h|hg?t)\b/,
  size: /abmessung(?:en)?|groe?sse|masse?|sizes?|dimensions?/,
  thickness: /stae?rke|dicke|thick(?:ness)?|\bthk\b|depth/,
  wall: /wand|wall/,
  floor: /geschoss|ebene|etage|stockwerk|level|floor|\bstore?y\b/,
  room: /raum|room|location|einbauort|\b(?:zone|space)\b/,
  to: /\b(?:to|nach)\b/,
  from: /\b(?:from|von)\b/,
  type: /typen(?=kenn|bez)|type?|style|(?:\bbau|\b|(?<=tue?r))art\b/,
  family: /famil(?:y|ie)|beschreibung|description|modell?\b/,
  name: /name|bezeichnung/,
  door: /\b(?:innen|aussen)?tue?r(?:en|e\b)?|door(?: ?set|s)?/,
  element: /element|bauteil/,
  mark: /kennzeich(?:en|nung)|kennung|(?:\b|(?<=door))mark\b/,
  tag: /(?:\b|(?<=door))(?:tag|ref)\b/,
  id: /(?:\b|(?<=door|element|tue?r))id\b(?: label)?|(?<=(?:door|tue?r) ?)(?:code|reference)/,
  number: /nummer|number|nr\b|(?:\b|(?<=door))(?:no|num)\b|#/,
  position: /\b(?:pos(?:itions?)?|item)(?=\b|n[ru])/,
  running: /\b(?:lfd|laufende|s[lr]?(?= no\b))/,
};

const NAMES = Object.keys(MEANINGS);
const ANY_WORD = new RegExp(
  Object.values(MEANINGS)
    .map(({ source }) => `(${source})`)
    .join('|'),
  'g',
);

/** No header is longer; a note can be. */
const LONGEST_HEADER = 200;

function plainWords(header: string): string {
  return header
    .slice(0, LONGEST_HEADER)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/[ßẞ]/g, 'ss')
    .replace(/(?:nach )?DIN ?\d+/gi, '')
    .replace(/\b([bwh]) ?[x×] ?([bwh])(?: ?[x×] ?(?:[dt]|mw|ws))?\b/gi, '$1 $2')
    .replace(/\b(RB|DL|LD)([BH])\b/g, '$1 $2')
    .replace(/\bL([BH])\b/g, 'lichte $1')
    .replace(/^W\/D\b|(?:door|tur) ?\/ ?(?:window|fenster)|(?:window|fenster) ?\/ ?(?:door|tur)/gi, 'door')
    .replace(/([a-z]{2})(?=[A-Z][a-z]|ID\b)/g, '$1 ')
    .toLowerCase()
    .replace(/##|[^a-z#]+/g, ' ')
    .trim();
}

/** A header as the meanings of its words: "Rohbaumaß Breite [mm]" is "structural size width". */
export function meaningOf(header: string): string {
  // Each known word becomes its meaning's index. The letters that are left are the unknown words.
  const marked = plainWords(header).replace(ANY_WORD, (_, ...groups: unknown[]) => ` ${groups.findIndex(Boolean)} `);
  return (marked.match(/\d+|[a-z]+/g) ?? [])
    .map((word) => NAMES[Number(word)] ?? 'unknown')
    .filter((name) => name !== 'filler')
    .filter((name, index, names) => name !== names[index - 1])
    .join(' ');
}

const UNIT_WORDS: [Unit, RegExp][] = [
  ['mm', /\b(?:mm|millimet\w+)\b/],
  ['cm', /\b(?:cm|[cz]entimet\w+)\b/],
  ['m', /\bm\b(?! o\b)|\bmet(?:er|re)[sn]?\b/],
  ['in', /\b(?:inch(?:es)?|zoll)\b|\bin$/],
  ['ft', /\b(?:feet|ft)\b/],
];

export function unitIn(header: string): Unit | undefined {
  const words = plainWords(header);
  return UNIT_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** A cell of a unit row, such as "[mm]" or "in m". */
export function isUnit(cell: string): boolean {
  return unitIn(cell) !== undefined && meaningOf(cell) === '' && !/\d/.test(cell);
}
