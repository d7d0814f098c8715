export interface Reading {
  deviceId: string;
  distanceMm: number;
  ts: number;
  /** The edge that the meter measured from, where it reports one. */
  edge?: 'rear' | 'front' | 'other';
}

export interface Meter {
  onReading: (listener: (reading: Reading) => void) => () => void;
}
