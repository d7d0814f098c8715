import { wholeFrames } from './frames';
import { fromMetres, viewOf, type Decoder, type Length } from './protocol';

// A frame is its payload's length in two bytes, then records of `02, tag, 14, value`, all big-endian.
const HEADER_BYTES = 2;
const RECORD_BYTES = 7;

const TAGS = { mode: 0x01, result: 0x05, unit: 0x06, edge: 0x0a };
const LENGTH_MODE = 0;
const METRES = 0;
const EDGES = ['front', 'rear'] as const;

const isRecordAt = (bytes: Uint8Array, at: number) => bytes[at] === 0x02 && bytes[at + 2] === 0x14;

function valuesByTag(frame: Uint8Array): Map<number, number> | null {
  const view = viewOf(frame);
  const values = new Map<number, number>();
  for (let at = HEADER_BYTES; at < frame.length; at += RECORD_BYTES) {
    if (!isRecordAt(frame, at) || at + RECORD_BYTES > frame.length) return null;
    values.set(view.getUint8(at + 1), view.getUint32(at + 3));
  }
  return values;
}

export const decodeFnirsi: Decoder = (hear) => {
  // The edge comes with a change of setting and in a status every 10 to 25 s, never with a reading.
  let edge: Length['edge'];
  return wholeFrames(
    {
      lengthOf: (bytes) => (bytes.length < HEADER_BYTES ? Infinity : HEADER_BYTES + viewOf(bytes).getUint16(0)),
      opens: (bytes) => {
        const payloadBytes = isRecordAt(bytes, HEADER_BYTES) && bytes[0] === 0 ? viewOf(bytes).getUint16(0) : 0;
        return payloadBytes > 0 && payloadBytes % RECORD_BYTES === 0;
      },
    },
    (frame) => {
      const values = valuesByTag(frame);
      if (!values) return;
      const [edgeCode, distanceMm] = [values.get(TAGS.edge), values.get(TAGS.result)];
      if (edgeCode !== undefined) edge = EDGES[edgeCode] ?? 'other';
      if (distanceMm === undefined) return;
      // How a result in feet or inches is scaled is unknown.
      const isLength = values.get(TAGS.mode) === LENGTH_MODE && values.get(TAGS.unit) === METRES;
      hear(isLength ? fromMetres(distanceMm / 1000, { edge }) : 'refused');
    },
  );
};
