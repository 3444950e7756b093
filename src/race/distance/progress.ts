import type { EpochMs, Position } from '../../types/race';
import { metresBetween } from './geodesic';

const STOPPED_AFTER_MS = 15_000;
const TRAIL_SPACING_MS = 5_000;

interface Sighting extends Position {
  t: EpochMs;
}

/** Tells moving from standing by positions, since many phones report no usable speed. */
export interface Progress {
  /** Where and when the runner last made progress. */
  latest: Sighting;
  /** Where they were over the last 15 s, oldest first. */
  trail: Sighting[];
}

export function progressFrom({ t, lat, lon }: Sighting): Progress {
  const here = { t, lat, lon };
  return { latest: here, trail: [here] };
}

/** Progress is a move of at least `moveM` within 15 s. */
export function progressAfter(
  progress: Progress,
  { t, lat, lon }: Sighting,
  moveM: number,
): Progress {
  const here = { t, lat, lon };
  const hasLeft = (place: Position) => metresBetween(place, here) >= moveM;
  // Drift also gets away from the last progress in the end, but too slowly to leave the trail.
  const isProgress = hasLeft(progress.latest) && progress.trail.some(hasLeft);

  const recent = progress.trail.filter((sighting) => t - sighting.t < STOPPED_AFTER_MS);
  const isDue = recent.every((sighting) => t - sighting.t >= TRAIL_SPACING_MS);
  return { latest: isProgress ? here : progress.latest, trail: isDue ? [...recent, here] : recent };
}

/** When the runner counts as stopped, unless they make progress first. */
export function stoppedAt(progress: Progress): EpochMs {
  return progress.latest.t + STOPPED_AFTER_MS;
}
