import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Keeps Expo's tools off the network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' };

export function exportApp(...options: string[]): void {
  // Left alone, Metro uses one of two cores.
  const args = ['export', '--max-workers', String(availableParallelism()), ...options];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV },
  });
}
