import pRetry from 'p-retry';
import { stopIfCancelled } from '../domain/task';
import { MeterError, type MeterProblem } from './meter';

const PAUSE_MS = 1000;

/** A meter comes back into reach, and Bluetooth back on, with no help from the app. */
const PASSING: MeterProblem[] = ['unreachable', 'off'];

export type Outcome<Result> = { result: Result } | { problem: MeterProblem };

/** Repeats an attempt to connect until it succeeds or the time is up, even if it is still hanging then. */
export function keepTrying<Result>(
  attempt: () => Promise<Result>,
  forMs: number,
  signal: AbortSignal,
): Promise<Outcome<Result>> {
  let problem: MeterProblem = 'unreachable';
  const unlessCancelled = () => {
    stopIfCancelled({ signal });
    problem = 'unreachable';
    return attempt();
  };
  return new Promise((resolve) => {
    const giveUp = () => resolve({ problem });
    const timer = setTimeout(giveUp, forMs);
    // p-retry's own `signal` option needs `throwIfAborted`, which React Native lacks.
    void pRetry(unlessCancelled, {
      retries: Infinity,
      factor: 1,
      minTimeout: PAUSE_MS,
      shouldRetry: ({ error }) => {
        if (error instanceof MeterError) problem = error.problem;
        return !signal.aborted && PASSING.includes(problem);
      },
    })
      .then((result) => resolve({ result }), giveUp)
      .finally(() => clearTimeout(timer));
  });
}
