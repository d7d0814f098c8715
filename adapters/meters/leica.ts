import { fromMetres, viewOf, type Decoder, type Heard } from './protocol';

export const leicaUuid = (ending: string) => `3ab101${ending}-f831-4395-b29d-570977d5bf94`;

export const LEICA_DISTANCE = leicaUuid('01');
export const LEICA_UNIT = leicaUuid('02');

/** How long a distance waits for the unit code that follows it, before the last known code decides. */
export const UNIT_WAIT_MS = 500;

/** What a DISTO sends for areas and volumes is unknown, so every higher code is refused. */
const LAST_METRIC_CODE = 3;

export const decodeLeicaClassic: Decoder = (hear) => {
  let unitCode = 0;
  let held: { heard: Heard; timer: ReturnType<typeof setTimeout> } | null = null;

  function release(): void {
    if (!held) return;
    const { heard, timer } = held;
    held = null;
    clearTimeout(timer);
    hear(unitCode <= LAST_METRIC_CODE ? heard : 'refused');
  }

  return (bytes, characteristic) => {
    if (characteristic === LEICA_UNIT && bytes.length === 2) {
      unitCode = viewOf(bytes).getUint16(0, true);
      release();
    } else if (characteristic === LEICA_DISTANCE && bytes.length === 4) {
      release();
      held = { heard: fromMetres(viewOf(bytes).getFloat32(0, true)), timer: setTimeout(release, UNIT_WAIT_MS) };
    }
  };
};

// The packet's unit code is of no use: metres are 0 on an X6 and 9 on a D2G.
export const decodeLeicaPacket: Decoder = (hear) => (bytes) => {
  if (bytes.length === 20) hear(fromMetres(viewOf(bytes).getFloat32(0, true), { counter: bytes[18] }));
};
