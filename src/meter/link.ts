import { readPreference, updatePreference } from '../data/preferences';
import type { Store } from '../data/store';
import { createEmitter } from './emitter';
import { keepTrying } from './keep-trying';
import type { Meter, MeterDevice, MeterEvents, MeterProblem, Reading } from './meter';
import { PAIRED_METER, type PairedMeter } from './paired-meter';

const RECONNECTING_MS = 30_000;

/** One GLM 50 C took 64 s over its first connection. */
const PAIRING_MS = 90_000;

/**
 * `checking`: a new meter that does not report its edge waits for the user's word.
 * `lost`: the app has given up. `disconnected`: the user has.
 */
export type Phase = 'unpaired' | 'connecting' | 'checking' | 'connected' | 'reconnecting' | 'lost' | 'disconnected';

export interface LinkState {
  phase: Phase;
  /** The paired meter, or the one being paired. */
  device: MeterDevice | null;
  lastSeen?: number;
  lastReading?: Reading;
  /** Why the last try to connect failed. */
  problem?: MeterProblem;
}

export interface MeterLink {
  /** Each new length from the connected meter, in range or not, until the result is called. */
  onReading: (listener: (reading: Reading) => void) => () => void;
  /** Each measurement that was no plain length. */
  onRefused: (listener: () => void) => () => void;
  isConnected: () => boolean;
  /** Tells of each change of state, for `useSyncExternalStore`. */
  subscribe: (listener: () => void) => () => void;
  state: () => LinkState;
  /** Connects to the paired meter or pairs a new one. A failure to connect shows in the state. */
  connect: (device: MeterDevice) => Promise<void>;
  /** The user has checked the new meter's edge and mode. */
  confirm: () => Promise<void>;
  disconnect: () => Promise<void>;
  forget: () => Promise<void>;
}

export async function createMeterLink(meter: Meter, store: Store): Promise<MeterLink> {
  const [changes, readings, refusals] = [createEmitter(), createEmitter<[Reading]>(), createEmitter()];
  let paired = await readPreference(store, PAIRED_METER);
  let state: LinkState = { phase: 'unpaired', device: null };
  let connection = new AbortController();

  function show(next: LinkState): void {
    state = next;
    changes.emit();
  }

  function rest(phase: 'lost' | 'disconnected', problem?: MeterProblem): void {
    connection.abort();
    if (paired) show({ ...state, phase, device: paired.device, lastSeen: paired.lastSeen, problem });
    else show({ phase: 'unpaired', device: null, problem });
  }

  async function remember(next: PairedMeter): Promise<void> {
    paired = next;
    if (next?.wanted) show({ ...state, phase: 'connected', lastSeen: next.lastSeen });
    else rest('disconnected');
    await updatePreference(store, PAIRED_METER, () => next);
  }

  const accept = (device: MeterDevice) => remember({ device, lastSeen: store.now(), wanted: true });

  const eventsOf = (device: MeterDevice, signal: AbortSignal): MeterEvents => ({
    onReading(reading) {
      if (signal.aborted) return;
      if (state.phase === 'connected') readings.emit(reading);
      show({ ...state, lastReading: reading });
    },
    onRefused() {
      if (!signal.aborted) refusals.emit();
    },
    onDropped() {
      if (!signal.aborted) open(device, 'reconnecting').catch(console.error);
    },
  });

  async function open(device: MeterDevice, phase: 'connecting' | 'reconnecting'): Promise<void> {
    connection.abort();
    const { signal } = (connection = new AbortController());
    const isNew = device.id !== paired?.device.id;
    show(isNew ? { phase, device } : { ...state, phase, device, problem: undefined });
    const attempt = () => meter.connect(device.id, eventsOf(device, signal), signal);
    const outcome = await keepTrying(attempt, isNew ? PAIRING_MS : RECONNECTING_MS, signal);
    if (signal.aborted) return;
    if ('problem' in outcome) rest('lost', outcome.problem);
    else if (isNew && !outcome.result.reportsEdge) show({ ...state, phase: 'checking' });
    else await accept(device);
  }

  rest('disconnected');
  if (paired?.wanted) open(paired.device, 'connecting').catch(console.error);

  return {
    onReading: readings.on,
    onRefused: refusals.on,
    isConnected: () => state.phase === 'connected',
    subscribe: changes.on,
    state: () => state,
    connect: (device) => open(device, 'connecting'),
    confirm: async () => {
      if (state.phase === 'checking' && state.device) await accept(state.device);
    },
    disconnect: () => remember(paired && { ...paired, wanted: false }),
    forget: () => remember(null),
  };
}
