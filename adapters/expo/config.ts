import Constants from 'expo-constants';
import { z } from 'zod';
import type { PlanTextReader } from '../../src/ports';

const configSchema = z.object({
  version: z.string(),
  extra: z.object({ planTextReader: z.string(), serverUrl: z.string().optional() }),
});

/** What `app.config.js` gave this build. */
export const buildConfig = () => configSchema.parse(Constants.expoConfig);

export function configuredTextReader(readers: Record<string, PlanTextReader>): PlanTextReader {
  const name = buildConfig().extra.planTextReader;
  const reader = readers[name];
  if (reader) return reader;
  throw new Error(
    `Unknown planTextReader "${name}" in the app's configuration. Known: ${Object.keys(readers).join(', ')}.`,
  );
}
