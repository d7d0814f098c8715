import { describe, expect, test } from 'vitest';
import { meaningOf } from './header-words';
import { proposeMapping, remapped } from './mapping';
import { sizeKindOf } from './size-columns';

const split = (list) => list.split(/\s*\|\s*/);

/** The header that each field gets, from columns that all hold `cell`. */
function proposed(list, cell = '900') {
  const headers = split(list);
  const mapping = proposeMapping(
    headers,
    headers.map(() => [cell]),
  );
  return Object.fromEntries(Object.entries(mapping).map(([field, column]) => [field, headers[column]]));
}

const spellings = (header) => [header, header.toUpperCase(), header.toLowerCase(), header.replaceAll(' ', '_')];

test.each([
  [
    'number',
    '1',
    `Türnummer | Tür-Nr | Tür Nr | Türnr | Tuer-Nr | Element-Nr | Pos. | Position | Nr | Tür | Türnummer (AKS) | Kennzeichen
    | Pos.-Nr. | Tür-ID | Mark | Door No. | Door Number | DoorNumber | Door # | ID | Element ID | Opening Number | Door Ref | Doorset Ref.`,
  ],
  [
    'type',
    'A',
    `Türtyp | Typ | Türart | Elementtyp | Bauart | Türbeschreibung | Türtyp (Optionen-Set) | Type | Door Type
    | Type Mark | Family | Family and Type | DOOR_STYLE`,
  ],
  [
    'wallMm',
    '125',
    'Wandstärke | Wanddicke | Maulweite | S.O Wall Thick | Wall Thickness | Throat | Jamb Depth | Host Wall Width',
  ],
  ['buildUpMm', '80', 'Fussbodenaufbauhoehe | Fußbodenaufbau | Bodenaufbau | Floor Build-up | FB-Aufbau [cm]'],
  ['floor', '1', 'Geschoss | Geschoß | Ebene | Etage | Stockwerk | Level | Floor | LEVEL_ID | Home Story | Storey'],
  [
    'room',
    '1',
    `Raum | Raumnummer | Raum-Nr | Raumbezeichnung | Raumname | Location | From Room: Number | To Room: Number
    | From Room: Name | To Room: Name | Related Zone Name`,
  ],
  [
    'handing',
    'RE',
    'Aufschlagrichtung_DIN | Anschlag | DIN-Richtung | Öffnungsrichtung | DIN | Handing | Hand | Swing',
  ],
])('the headers for %s are known in any case', (field, cell, headers) => {
  for (const header of split(headers).flatMap(spellings))
    expect.soft(proposed(header, cell)).toEqual({ [field]: header });
});

test.each([
  [
    'unspecified',
    `Breite | Höhe | Türbreite | Hoehe | B[m] | H[m] | B [mm] | H (mm) | TB | TH | Width##LENGTH##INCHES | Türhöhe
    | OverallWidth | OverallHeight`,
  ],
  [
    'opening',
    `Rohbaubreite | Rohbauhöhe | Breite Rohbau | Höhe Rohbau | Rohbaumass Breite in mm (Zeichenfolge) | RBM Höhe
    | RM-B | RM-H | Rohbauöffnung Breite | Maueröffnungsmaß Höhe | Öffnungsbreite | Architekturlichte Höhe | Mauerlichte B
    | Rohbaulichte H | Nennmaß Breite | lichte Rohbauhöhe | Rough Width | Rough Height | S.O Width | S.O Height | SOWidth
    | R.O. Height | Structural Opening W | Wallhole Height`,
  ],
  ['modular', 'Baurichtmaß Breite | Baurichtmass Höhe | BRM B | Rohbaurichtmaß Höhe | Nominal Width | Nominal size H'],
  ['leaf', 'Türblatt Breite | Türblattmaß Höhe | Türblattbreite | Leaf Height | Leaf Width 1 | Flügelhöhe'],
  [
    'clear',
    `Lichte Breite | Lichte Höhe | Breite Lichtmass | Höhe Lichtmass | Lichtes Durchgangsmass Breite | DM-H
    | Durchgangsbreite | Durchgangslichte Höhe | Clear Opening Width | Clear Height`,
  ],
  ['frame', 'Rahmen Breite | Zargenfalzmaß Höhe | Rahmenaußenmaß B | O/A Frame H | O/A Frame W | Frame Height'],
])('widths and heights of the kind %s are known', (kind, headers) => {
  split(headers).forEach((written, index) => {
    for (const header of spellings(written)) {
      expect.soft(proposed(header)).toEqual({ [index % 2 ? 'heightMm' : 'widthMm']: header });
      expect.soft(sizeKindOf(meaningOf(header)), header).toBe(kind);
    }
  });
});

test('a column of pairs gives both sizes', () => {
  const headers =
    'Baurichtmaß | Structural Opening | R.O. | Leaf size | Maße Durchglichte | BxH | W x H Size | Zargenfalzmaß';
  for (const header of split(headers))
    expect.soft(proposed(header, '885 x 2010')).toEqual({ widthMm: header, heightMm: header });
});

describe('headers that mislead', () => {
  test('other numbers are not the door number', () => {
    const headers = `Type Mark | Set No. | From Room: Number | EntityId | GlobalId | alte Türnummer | Türnummer alt | Seriennummer
      | Door Type Mark | Number of Doors | Assembly Code | Garnitur-Nr. | Door Hardware No. | Fluchttürnummer`;
    expect(proposed(headers).number).toBeUndefined();
  });

  test.each([
    ['Pos. | Türnummer', 'Türnummer'],
    ['ElementId | ID | Mark', 'Mark'],
    ['Line No. | Item | Door No.', 'Door No.'],
    ['lfd. Nr. | Pos.', 'Pos.'],
    ['Tag | Mark', 'Mark'],
  ])('of %s the door number is %s', (headers, number) => {
    expect(proposed(headers)).toEqual({ number });
  });

  test('the parts of a door and of its room are left alone', () => {
    const headers = `LABEL | Thickness | Frame Type | Sill Height | Head Height | Floor Finish | Brüstungshöhe | Raumhöhe
      | Glass Width | Lichtausschnitt Breite | Wandhöhe | Wandtyp | Sound Level | Feuerwider-stand`;
    expect(proposed(headers)).toEqual({});
  });
});

test.each([
  ['Leaf Width | Leaf Height | Width | Height | S.O Height | S.O Width', 'S.O Width', 'S.O Height'],
  ['Türblatt Breite | Türblatt Höhe | Lichte Breite | Lichte Höhe | Breite | Höhe', 'Breite', 'Höhe'],
  ['Width | Rough Width | Height', 'Width', 'Height'],
  ['Türblatt Breite | Türblatt Höhe | Rohbaubreite | Höhe', 'Rohbaubreite', 'Höhe'],
  ['Kick Plate Width | Kick Plate Height | Leaf Width | Leaf Height', 'Leaf Width', 'Leaf Height'],
  ['Breite | Höhe ab OKFF | Lichte Breite | Lichte Höhe', 'Breite', 'Höhe ab OKFF'],
  ['Rohbaubreite | Rohbauhöhe ab OKRF | Rohbauhöhe ab OKFF', 'Rohbaubreite', 'Rohbauhöhe ab OKFF'],
])('of %s the size is %s by %s', (headers, widthMm, heightMm) => {
  expect(proposed(headers)).toEqual({ widthMm, heightMm });
});

test('a column serves one field, except that width and height can share one', () => {
  const mapping = { number: 0, type: 1, widthMm: 2, heightMm: 3 };
  expect(remapped(mapping, 'number', 1)).toEqual({ number: 1, widthMm: 2, heightMm: 3 });
  expect(remapped(mapping, 'heightMm', 2)).toEqual({ ...mapping, heightMm: 2 });
  expect(remapped(mapping, 'type', undefined)).toEqual({ number: 0, widthMm: 2, heightMm: 3 });
});
