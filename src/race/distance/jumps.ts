import type { TrackPoint } from '../../types/race';
import { isReachable, secondsBetween, sightingOf, type Sighting } from './fixQuality';
import { metresBetween } from './geodesic';

// Wild fixes scatter among themselves too.
const SCATTER_M = 30;
// The farther the jump, the more a wrong guess costs, so the longer its fixes must hold out.
const WAIT_SEC_PER_METRE = 0.5;
const LONGEST_WAIT_SEC = { atStart: 15, midYard: 120 };

/** A run of fixes that agree with each other, but not with where the runner was last seen. */
export interface Jump {
  first: TrackPoint;
  latest: Sighting;
}

/** The jump that a fix begins or continues. Null if it agrees with where the runner was. */
export function jumpAfter(jump: Jump | null, lastSeen: Sighting, point: TrackPoint): Jump | null {
  const latest = sightingOf(point);
  if (jump && continues(jump, lastSeen, point)) return { first: jump.first, latest };
  return isReachable(lastSeen, point) ? null : { first: point, latest };
}

/** Whether the runner really is where a jump says. */
export function hasHeldOut(jump: Jump, lastSeen: Sighting): boolean {
  return hasLasted(jump, lastSeen, LONGEST_WAIT_SEC.midYard);
}

/** Whether a jump away from the start shows that the start was the wild fix. */
export function isWrongStart(jump: Jump, lastSeen: Sighting): boolean {
  return (
    hasLasted(jump, lastSeen, LONGEST_WAIT_SEC.atStart) && isReachable(jump.first, jump.latest)
  );
}

function continues({ latest }: Jump, lastSeen: Sighting, fix: Sighting): boolean {
  const metres = metresBetween(latest, fix);
  const agrees = metres <= SCATTER_M || isReachable(latest, fix);
  return agrees && metres < metresBetween(lastSeen, fix);
}

function hasLasted({ first, latest }: Jump, lastSeen: Sighting, longestSec: number): boolean {
  const waitSec = Math.min(WAIT_SEC_PER_METRE * metresBetween(lastSeen, first), longestSec);
  return secondsBetween(first, latest) >= waitSec;
}
