import { createEmitter } from '../../src/meter/emitter';
import { MeterError, type Barrier, type Meter, type MeterEvents, type Reading } from '../../src/meter/meter';

const DEVICE = { id: 'stand-in-00:01', name: 'Stand-in laser' };

const USUAL = { outOfReach: false, denied: false, off: false, hidesEdge: false, real: false, unfolded: false };
export type Conditions = typeof USUAL;

/** A meter that exists only here, and what its panel does to it. With `real`, it steps aside for the real ones. */
export function createPretendMeter(real: Meter) {
  const changes = createEmitter();
  let conditions = USUAL;
  let connection: { events: MeterEvents; signal: AbortSignal } | null = null;

  const barrier = (): Barrier | null => (conditions.denied ? 'denied' : conditions.off ? 'off' : null);
  const problem = () => barrier() ?? (conditions.outOfReach ? 'unreachable' : null);
  const listener = () => (connection?.signal.aborted ? undefined : connection?.events);

  function change(changed: Partial<Conditions>): void {
    conditions = { ...conditions, ...changed };
    changes.emit();
    if (changed.real) real.askPermission().catch(console.error);
    if (!problem() && !conditions.real) return;
    const events = listener();
    connection = null;
    events?.onDropped();
  }

  const pretend: Omit<Meter, 'models'> = {
    barrier: () => Promise.resolve(barrier()),
    askPermission: () => Promise.resolve(),
    // The panel stands in for the system's settings too.
    openSettings: () => Promise.resolve({ unfolded: true }).then(change),
    search(onFound, signal) {
      if (!problem()) onFound(DEVICE);
      return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
    },
    connect(_deviceId, events, signal) {
      const cause = conditions.real ? 'unreachable' : problem();
      if (cause) return Promise.reject(new MeterError(cause));
      connection = { events, signal };
      return Promise.resolve({ reportsEdge: !conditions.hidesEdge });
    },
  };

  const inUse = () => (conditions.real ? real : pretend);
  const meter: Meter = {
    models: real.models,
    barrier: () => inUse().barrier(),
    askPermission: () => inUse().askPermission(),
    openSettings: async () => inUse().openSettings?.(),
    search: (...args) => inUse().search(...args),
    connect: (deviceId, ...args) => (deviceId === DEVICE.id ? pretend : real).connect(deviceId, ...args),
  };

  return {
    meter,
    conditions: () => conditions,
    subscribe: changes.on,
    change,
    shoot(distanceMm: number, edge: Reading['edge']) {
      const reading = { deviceId: DEVICE.id, distanceMm, ts: Date.now() };
      if (Number.isInteger(distanceMm)) listener()?.onReading(conditions.hidesEdge ? reading : { ...reading, edge });
      else listener()?.onRefused();
    },
  };
}

export type PretendMeter = ReturnType<typeof createPretendMeter>;
