import type { EpochMs, Position } from '../../types/race';
import { isGap, sightingOf, type Sighting } from './fixQuality';
import { metresBetween } from './geodesic';
import type { Motion } from './motion';

/** The shortest move within 15 s that shows that the runner has not stopped. */
export const PROGRESS_M: Record<Motion, number> = { moving: 3, unsure: 4.5, standing: 5 };
const STOPPED_AFTER_MS = 15_000;
const TRAIL_SPACING_MS = 5_000;

/** Tells moving from standing by positions, since many phones report no usable speed. */
export interface Progress {
  /** Where and when the runner last made progress. */
  latest: Sighting;
  /** Where they were over the last 15 s, oldest first. */
  trail: Sighting[];
  /** When they count as stopped, unless they make progress first. */
  stoppedAt: EpochMs;
}

export function progressFrom(start: Sighting): Progress {
  const here = sightingOf(start);
  return { latest: here, trail: [here], stoppedAt: here.t + STOPPED_AFTER_MS };
}

export function progressAfter(
  progress: Progress,
  lastSeen: Sighting,
  fix: Sighting,
  motion: Motion,
): Progress {
  const here = sightingOf(fix);
  const trail = trailAfter(progress.trail, here);
  if (!isProgress(progress, here, PROGRESS_M[motion])) {
    return { ...progress, trail, stoppedAt: progress.latest.t + STOPPED_AFTER_MS };
  }
  // Where fixes come rarely, the wait for the next one must not pass for a stop.
  const waitMs = isGap(lastSeen, here) ? 2 * STOPPED_AFTER_MS : STOPPED_AFTER_MS;
  return { latest: here, trail, stoppedAt: here.t + waitMs };
}

export function isStopped({ stoppedAt }: Progress, instant: EpochMs): boolean {
  return instant >= stoppedAt;
}

// Drift also gets away from the last progress in the end, but too slowly to leave the trail.
function isProgress({ latest, trail }: Progress, here: Position, moveM: number): boolean {
  const hasLeft = (place: Position) => metresBetween(place, here) >= moveM;
  return hasLeft(latest) && trail.some(hasLeft);
}

function trailAfter(trail: Sighting[], here: Sighting): Sighting[] {
  const recent = trail.filter(({ t }) => here.t - t < STOPPED_AFTER_MS);
  const isDue = recent.every(({ t }) => here.t - t >= TRAIL_SPACING_MS);
  return isDue ? [...recent, here] : recent;
}
