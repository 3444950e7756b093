import type { Fix, Position } from '../../types/race';
import type { DatedFix } from './fixClock';
import { metresBetween } from './geodesic';

const WORST_ACCURACY_M = 30;
export const TOP_SPEED_MPS = 12;
const FAST_RUN_MPS = 6;
// Rounding two positions to seven decimals moves them up to 1.6 cm apart.
const ROUNDING_M = 0.02;
const GAP_SEC = 10;

type Instant = Pick<DatedFix, 'steadyMs'>;

/** Whether a fix says where the runner is, judged on its own. */
export function isUsable(fix: Fix): boolean {
  const accuracyM = accuracyOf(fix);
  return isPlace(fix) && accuracyM > 0 && accuracyM <= WORST_ACCURACY_M;
}

/** The radius of a fix's error circle, in metres. With no accuracy it could be anywhere. */
export function accuracyOf({ accuracyM }: Pick<Fix, 'accuracyM'>): number {
  return accuracyM ?? Infinity;
}

/** Whether anyone could get from one fix to a later one in the time between them. */
export function isReachable(from: DatedFix, to: DatedFix): boolean {
  return isWithinSpeed(from, to, TOP_SPEED_MPS);
}

/** Whether they could at a speed that a runner keeps up. */
export function isRunnable(from: DatedFix, to: DatedFix): boolean {
  return isWithinSpeed(from, to, FAST_RUN_MPS);
}

export function isGap(from: Instant, to: Instant): boolean {
  return secondsBetween(from, to) > GAP_SEC;
}

export function secondsBetween(from: Instant, to: Instant): number {
  return (to.steadyMs - from.steadyMs) / 1000;
}

function isWithinSpeed(from: DatedFix, to: DatedFix, mps: number): boolean {
  const seconds = secondsBetween(from, to);
  return seconds > 0 && metresBetween(from, to) <= mps * seconds + ROUNDING_M;
}

function isPlace({ lat, lon }: Position): boolean {
  // A receiver with no position reports 0,0, which is open sea.
  const isUnset = lat === 0 && lon === 0;
  return !isUnset && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
