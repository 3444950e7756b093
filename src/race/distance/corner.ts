import type { Position } from '../../types/race';
import type { DatedFix } from './fixClock';
import { isReachable, secondsBetween } from './fixQuality';
import { flatMetresBetween, positionOf } from './geodesic';
import type { Path } from './path';
import type { Receiver } from './receiver';

const DETOUR_PER_WOBBLE = 2.75;
const TOP_SPEED_PER_MEAN = 1.75;

/** A skipped fix, which a straight step would cut off. */
export interface Corner {
  fix: DatedFix;
  /** It is judged by this position, so that one stray fix makes no corner. */
  smoothed: Position;
}

/** Of the skipped fixes that are remembered, the one farthest out of the way. */
export function likeliestCorner(path: Path, receiver: Receiver): Corner | null {
  const { previous, latest, wobble } = receiver;
  const wasSkipped = secondsBetween(path.end, previous) > 0;
  const [likeliest = null] = [
    path.corner,
    path.midStep && { fix: path.midStep, smoothed: positionOf(path.midStep) },
    wasSkipped ? { fix: previous, smoothed: wobble.smoothed ?? positionOf(previous) } : null,
  ]
    .filter((corner) => corner !== null)
    .filter(({ fix }) => fitsSpeed(path.end, fix, receiver))
    .sort((a, b) => viaM(path, b, latest) - viaM(path, a, latest));
  return likeliest;
}

export function isRealCorner(path: Path, corner: Corner, receiver: Receiver): boolean {
  const { latest, wobble } = receiver;
  const detourM = viaM(path, corner, latest) - flatMetresBetween(path.beforeEnd, latest);
  return (
    detourM > DETOUR_PER_WOBBLE * wobble.meanM &&
    fitsSpeed(corner.fix, latest, receiver) &&
    isReachable(path.end, corner.fix) &&
    isReachable(corner.fix, latest)
  );
}

// Measured from the end itself, a hairpin just past it would look like noise.
function viaM({ beforeEnd }: Path, { smoothed }: Corner, fix: DatedFix): number {
  return flatMetresBetween(beforeEnd, smoothed) + flatMetresBetween(smoothed, fix);
}

/** A position that slides back and snaps forward makes a corner too, but too fast. */
function fitsSpeed(from: DatedFix, to: DatedFix, receiver: Receiver): boolean {
  const { motion, meanSpeedMps, wobble } = receiver;
  if (motion !== 'moving' || meanSpeedMps === null) return true;
  const farthestM = TOP_SPEED_PER_MEAN * meanSpeedMps * secondsBetween(from, to);
  return flatMetresBetween(from, to) <= farthestM + wobble.meanM;
}
