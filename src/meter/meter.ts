export interface Reading {
  deviceId: string;
  distanceMm: number;
  ts: number;
  /** The edge that the meter measured from, where it reports one. */
  edge?: 'rear' | 'front' | 'other';
}

export interface MeterDevice {
  id: string;
  /** Empty where neither the meter nor the table gives one. */
  name: string;
}

export interface MeterModel {
  maker: string;
  model: string;
  /** `expected`: a relative of a named meter, for which there is less evidence. */
  support: 'named' | 'expected';
}

/** What keeps the app from Bluetooth until the user does something about it. */
export type Barrier = 'denied' | 'off' | 'noBluetooth' | 'noBluetoothInBrowser';

/** `chooseAgain`: a browser forgets its meter when the page is loaded anew. */
export type MeterProblem = Barrier | 'locationOff' | 'searchFailed' | 'unreachable' | 'unsupported' | 'chooseAgain';

export class MeterError extends Error {
  readonly problem: MeterProblem;

  constructor(problem: MeterProblem, options?: ErrorOptions) {
    super(problem, options);
    this.problem = problem;
  }
}

export interface MeterEvents {
  onReading: (reading: Reading) => void;
  /** The user measured, but the result was an error, an area, or in an unknown unit. */
  onRefused: () => void;
  onDropped: () => void;
}

/** The laser meters within reach. Calls fail with a `MeterError` where the cause is known. */
export interface Meter {
  models: readonly MeterModel[];
  /** Asks the user nothing. */
  barrier: () => Promise<Barrier | null>;
  askPermission: () => Promise<void>;
  /** Opens the place where the permission is given. Null in a browser, which allows no link there. */
  openSettings: (() => Promise<void>) | null;
  /**
   * Tells once of each supported meter until the signal aborts, then gives null. A browser shows a
   * chooser of its own instead, and gives the meter that was chosen.
   */
  search: (onFound: (device: MeterDevice) => void, signal: AbortSignal) => Promise<MeterDevice | null>;
  /** Succeeds once readings can arrive. The connection lasts until it drops or the signal aborts. */
  connect: (deviceId: string, events: MeterEvents, signal: AbortSignal) => Promise<{ reportsEdge: boolean }>;
}
