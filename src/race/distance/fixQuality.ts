import type { Fix, Position } from '../../types/race';
import { metresBetween } from './geodesic';

const WORST_ACCURACY_M = 30;
export const TOP_SPEED_MPS = 12;
// Rounding two positions to seven decimals moves them up to 1.6 cm apart.
const ROUNDING_M = 0.02;
const GAP_SEC = 10;

export type Sighting = Pick<Fix, 't' | 'lat' | 'lon'>;

export function sightingOf({ t, lat, lon }: Sighting): Sighting {
  return { t, lat, lon };
}

/** Whether a fix says where the runner is, judged on its own. */
export function isUsable(fix: Fix): boolean {
  const accuracyM = accuracyOf(fix);
  return isPlace(fix) && accuracyM > 0 && accuracyM <= WORST_ACCURACY_M;
}

/** The radius of a fix's error circle, in metres. With no accuracy it could be anywhere. */
export function accuracyOf({ accuracyM }: Fix): number {
  return accuracyM ?? Infinity;
}

/** Whether a runner could get from one fix to a later one in the time between them. */
export function isReachable(from: Sighting, to: Sighting): boolean {
  const seconds = secondsBetween(from, to);
  return seconds > 0 && metresBetween(from, to) <= TOP_SPEED_MPS * seconds + ROUNDING_M;
}

export function isGap(from: Pick<Fix, 't'>, to: Pick<Fix, 't'>): boolean {
  return secondsBetween(from, to) > GAP_SEC;
}

export function secondsBetween(from: Pick<Fix, 't'>, to: Pick<Fix, 't'>): number {
  return (to.t - from.t) / 1000;
}

/** The rest's latest good position, once a fix from outside any running yard has arrived. */
export function restFixAfter(restFix: Fix | null, fix: Fix): Fix | null {
  return isUsable(fix) && (restFix === null || isReachable(restFix, fix)) ? fix : restFix;
}

function isPlace({ lat, lon }: Position): boolean {
  // A receiver with no position reports 0,0, which is open sea.
  const isUnset = lat === 0 && lon === 0;
  return !isUnset && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
