import type { EpochMs, Fix, Position, TrackPoint } from '../../types/race';
import { isUsable } from './fixQuality';
import { metresBetween } from './geodesic';

const TOP_SPEED_MPS = 12;

/** What measuring one yard must remember. It is stored as JSON with every fix. */
export interface Odometer {
  distanceM: number;
  pointCount: number;
  /** Where the yard began. */
  origin: Position | null;
  lastAccepted: Fix | null;
}

export interface YardToMeasure {
  index: number;
  startAt: EpochMs;
  yardDistanceM: number;
  restFix: Fix | null;
}

export interface Measurement {
  odometer: Odometer;
  /** The points to store. One with the sequence of a stored point replaces it. */
  points: TrackPoint[];
}

export const ODOMETER_AT_BELL: Odometer = {
  distanceM: 0,
  pointCount: 0,
  origin: null,
  lastAccepted: null,
};

export function measureFix(odometer: Odometer, fix: Fix, yard: YardToMeasure): Measurement {
  const { lastAccepted, pointCount } = odometer;
  const stepM = lastAccepted ? metresBetween(lastAccepted, fix) : 0;
  const stepSec = lastAccepted ? (fix.t - lastAccepted.t) / 1000 : Infinity;
  const accepted = isUsable(fix) && stepSec > 0 && stepM / stepSec <= TOP_SPEED_MPS;
  const counted = { ...odometer, pointCount: pointCount + 1 };
  return {
    odometer: accepted
      ? {
          ...counted,
          distanceM: odometer.distanceM + stepM,
          origin: odometer.origin ?? fix,
          lastAccepted: fix,
        }
      : counted,
    points: [{ ...fix, yardIndex: yard.index, sequence: pointCount, accepted }],
  };
}
