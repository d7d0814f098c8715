import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { UNIT_WAIT_MS } from '../../adapters/meters/leica';
import { PROTOCOLS } from '../../adapters/meters/table';

const framesSchema = z.array(z.object({ characteristic: z.string().toLowerCase(), hex: z.hex() }));

/** Each frame's millimetres, as the only frame of a connection. */
export async function frames(file: string): Promise<(number | null)[]> {
  const given = framesSchema.parse(JSON.parse(await readFile(file, 'utf8')));
  const results = given.map((): number | null => null);
  given.forEach(({ characteristic, hex }, index) => {
    const protocol = PROTOCOLS.find(({ characteristics }) => characteristics.includes(characteristic));
    const decode = protocol?.decoder((heard) => {
      if (typeof heard === 'object') results[index] = heard.distanceMm;
    });
    decode?.(Buffer.from(hex, 'hex'), characteristic);
  });
  await setTimeout(UNIT_WAIT_MS);
  return results;
}
