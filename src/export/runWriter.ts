import type { RoutePoint, Yard } from '../types/race';

/** Turns a run into a file piece by piece, so that only one yard is ever in memory. */
export interface RunWriter {
  begin: () => Uint8Array;
  yard: (yard: Yard, points: RoutePoint[]) => Uint8Array;
  end: () => Uint8Array;
}
