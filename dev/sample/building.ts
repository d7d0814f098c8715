import type { Nominal } from '../../src/domain/doors/door';

/** A made-up clinic: wings of rooms on both sides of a corridor. Lengths are millimetres on site. */
export interface Storey {
  label: string;
  widthMm: number;
  depthMm: number;
  rooms: Room[];
}

export interface Room {
  number: string;
  name: string;
  leftMm: number;
  widthMm: number;
  /** The axis of the wall to the corridor, and whether the room lies above (1) or below (-1) it. */
  wallAtMm: number;
  side: 1 | -1;
  door: Nominal & { number: string; leftMm: number };
}

export const ROOM_DEPTH_MM = 5600;
const CORRIDOR_MM = 2800;
const COURT_MM = 4000;
export const WING_DEPTH_MM = 2 * ROOM_DEPTH_MM + CORRIDOR_MM;
const BAY_MM = 3750;

const ROOM_KINDS = [
  { name: 'Consulting', type: 'Timber, sound 37 dB', widthMm: 1010, heightMm: 2135, wallMm: 150 },
  { name: 'Office', type: 'Timber', widthMm: 885, heightMm: 2010, wallMm: 125 },
  { name: 'Treatment', type: 'Timber, HPL', widthMm: 1260, heightMm: 2135, wallMm: 150 },
  { name: 'Store', type: 'Steel, T30', widthMm: 1010, heightMm: 2010, wallMm: 175 },
  { name: 'Staff', type: 'Timber', widthMm: 885, heightMm: 2135, wallMm: 125 },
  { name: 'WC', type: 'Timber, wet room', widthMm: 760, heightMm: 2010, wallMm: 125 },
  { name: 'Plant', type: 'Steel, T30-RS', widthMm: 1135, heightMm: 2135, wallMm: 240 },
] as const;

export interface Scale {
  storeys: number;
  doors: number;
}

export const SCALES = {
  clinic: { storeys: 2, doors: 36 },
  usual: { storeys: 6, doors: 400 },
  hospital: { storeys: 60, doors: 4000 },
} satisfies Record<string, Scale>;

function makeStorey(level: number, doorCount: number): Storey {
  const label = `Level ${level}`;
  const wings = Math.max(1, Math.round(Math.sqrt(doorCount / 14)));
  const bays = Math.ceil(doorCount / (2 * wings));
  const rooms = Array.from({ length: doorCount }, (_, index): Room => {
    const [row, bay] = [Math.floor(index / bays), index % bays];
    const { name, ...sizes } = ROOM_KINDS[(index * 3 + row + level) % ROOM_KINDS.length] ?? ROOM_KINDS[0];
    const number = `${level}.${String(index + 1).padStart(2, '0')}`;
    const side = row % 2 === 0 ? -1 : 1;
    const leftMm = bay * BAY_MM;
    const handing = index % 3 === 0 ? 'left' : 'right';
    const door = {
      ...sizes,
      number: `T-${number}`,
      floor: label,
      room: `${number} ${name}`,
      handing,
      buildUpMm: level === 0 ? 120 : 80,
    } as const;
    return {
      number,
      name,
      leftMm,
      widthMm: index === doorCount - 1 ? (bays - bay) * BAY_MM : BAY_MM,
      wallAtMm: Math.floor(row / 2) * (WING_DEPTH_MM + COURT_MM) + ROOM_DEPTH_MM + (side === 1 ? CORRIDOR_MM : 0),
      side,
      door: { ...door, leftMm: leftMm + (side === 1 ? 500 : 1900) },
    };
  });
  return { label, rooms, widthMm: bays * BAY_MM, depthMm: wings * (WING_DEPTH_MM + COURT_MM) - COURT_MM };
}

export function makeBuilding({ storeys, doors }: Scale): Storey[] {
  const doorsUpTo = (level: number) => Math.round((doors * level) / storeys);
  return Array.from({ length: storeys }, (_, level) => makeStorey(level, doorsUpTo(level + 1) - doorsUpTo(level)));
}

export function doorListOf(storeys: Storey[]): string {
  const rows = storeys.flatMap(({ rooms }) =>
    rooms.map(({ door }) =>
      [
        door.number,
        door.floor,
        door.room,
        door.type,
        door.widthMm,
        door.heightMm,
        door.wallMm,
        door.buildUpMm,
        door.handing,
      ].join(';'),
    ),
  );
  return ['Door No.;Floor;Room;Type;Width;Height;Wall thickness;Floor build-up;Handing', ...rows].join('\r\n');
}
