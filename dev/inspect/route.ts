import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { walkingOrder } from '../../src/domain/route/walking-order';

const placesSchema = z.array(z.object({ x: z.number(), y: z.number() }));

export async function route(file: string): Promise<number[]> {
  return walkingOrder(placesSchema.parse(JSON.parse(await readFile(file, 'utf8'))));
}
