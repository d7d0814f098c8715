import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { createParcels, PIECE_BYTES } from './parcels';

async function carry(value) {
  const pieces = [];
  const receiver = createParcels(() => undefined);
  const text = await createParcels((...piece) => {
    pieces.push(piece[3]);
    receiver.takePiece(...piece);
  }).pack(value);
  return { arrived: receiver.unpack(text), texts: [...pieces, text] };
}

test('any JSON arrives as it was sent, with bytes and undefined anywhere in it', async () => {
  const values = [fc.string({ unit: 'binary' }), fc.integer(), fc.constantFrom(null, undefined, true), fc.uint8Array()];
  await fc.assert(
    fc.asyncProperty(fc.anything({ values }), async (value) => {
      expect((await carry(value)).arrived).toStrictEqual(value);
    }),
    { seed: 1 },
  );
});

test('a large file crosses in small pieces', async () => {
  const pdf = new Uint8Array(randomBytes(20 * PIECE_BYTES + 1));
  const { arrived, texts } = await carry({ parts: [{ pdf }] });
  expect(Buffer.compare(arrived.parts[0].pdf, pdf)).toBe(0);
  expect(Math.max(...texts.map((text) => text.length))).toBe((PIECE_BYTES * 4) / 3);
});
