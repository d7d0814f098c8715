import { AppError, errorCodeOf, type ErrorCode } from '../../src/domain/errors';
import type { Engine } from './engine';

export type Outcome = { value: unknown } | { code: ErrorCode; detail: string };

/** The engine as one function, whose outcome survives being copied between threads. */
export type Call = (name: keyof Engine, args: unknown[]) => Promise<Outcome>;

export type RemoteEngine = {
  [Name in keyof Engine]: (...args: Parameters<Engine[Name]>) => Promise<Awaited<ReturnType<Engine[Name]>>>;
};

export function failureOf(error: unknown, code = errorCodeOf(error)): Outcome {
  return { code, detail: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}

export function isStop(outcome: Outcome): boolean {
  return 'code' in outcome && outcome.code === 'engineStopped';
}

export function answerCalls(engine: Engine): Call {
  return async (name, args) => {
    try {
      return { value: await (engine[name] as (...args: unknown[]) => unknown)(...args) };
    } catch (error) {
      return failureOf(error);
    }
  };
}

export function engineOver(call: Call): RemoteEngine {
  const method =
    (name: keyof Engine) =>
    async (...args: unknown[]) => {
      const outcome = await call(name, args);
      if ('code' in outcome) throw new AppError(outcome.code, { cause: outcome.detail });
      return outcome.value;
    };
  return new Proxy({} as RemoteEngine, { get: (_, name: keyof Engine) => method(name) });
}
