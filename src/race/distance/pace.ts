import type { EpochMs } from '../../types/race';
import { secondsBetween } from './fixQuality';
import { metresBetween } from './geodesic';
import type { Odometer } from './odometer';
import { isStopped } from './progress';

/** The speed over about the last 30 s. Null at a standstill, and with no recent fix. */
export function speedMps({ track }: Odometer, now: EpochMs): number | null {
  if (!track || isStopped(track.progress, now)) return null;

  const [oldest, ...later] = track.splits;
  const latest = later.at(-1);
  if (!oldest || !latest) return null;
  return (latest.distanceM - oldest.distanceM) / secondsBetween(oldest, latest);
}

export function hasStopped({ track }: Odometer): boolean {
  return track !== null && isStopped(track.progress, track.lastSeen.t);
}

export function metresFromStart({ track }: Odometer): number {
  return track ? metresBetween(track.origin, track.tip) : 0;
}

export function movingSpeedMps({ track }: Odometer): number | null {
  return track?.distanceM ? track.distanceM / secondsBetween(track.origin, track.tip) : null;
}
