import { resolve } from 'node:path';
import { z } from 'zod';

const GB = 1024 ** 3;

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be an address such as postgres://user:password@host/database')
    .regex(/^postgres(ql)?:\/\//),
  STORAGE_DIR: z.string().default('storage'),
  STORAGE_LIMIT_GB: z.coerce.number('must be a number above 0').positive().default(100),
  PORT: z.coerce.number('must be a whole number from 0 to 65535').int().min(0).max(65535).default(8080),
  HOST: z.string().optional(),
  TRUST_PROXY: z.coerce.number('must be the number of proxies in front of the server').int().min(0).default(0),
  WEB_DIR: z.string().optional(),
});

export type Config = ReturnType<typeof readConfig>;

export function readConfig(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '));
  return {
    databaseUrl: data.DATABASE_URL,
    storageDir: resolve(data.STORAGE_DIR),
    storageLimitBytes: Math.floor(data.STORAGE_LIMIT_GB * GB),
    port: data.PORT,
    host: data.HOST,
    trustedProxies: data.TRUST_PROXY,
    webDir: data.WEB_DIR && resolve(data.WEB_DIR),
  };
}
