import type { EpochMs } from '../../types/race';
import { metresBetween } from './geodesic';
import type { Odometer } from './odometer';

const NEARLY_DONE_SHARE = 0.9;
const NEAR_START_M = 50;

/**
 * When the runner counts as stopped short, unless they make progress first. Null where they could
 * not mistake the yard for done.
 */
export function stoppedShortAt(
  { distanceM, track }: Odometer,
  yardDistanceM: number,
): EpochMs | null {
  if (!track || distanceM >= yardDistanceM) return null;

  const isNearlyDone = distanceM > NEARLY_DONE_SHARE * yardDistanceM;
  // The tip stays put during a stop, so jitter cannot carry the runner in and out of the zone.
  const isBackAtStart =
    distanceM > yardDistanceM / 2 && metresBetween(track.origin, track.tip) <= NEAR_START_M;
  return isNearlyDone || isBackAtStart ? track.progress.stoppedAt : null;
}
