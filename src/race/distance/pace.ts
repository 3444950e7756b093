import type { EpochMs } from '../../types/race';
import { isGap, secondsBetween } from './fixQuality';
import { metresBetween } from './geodesic';
import type { Odometer } from './odometer';

const WINDOW_SEC = 30;
const SPLIT_EVERY_SEC = 5;
const STALE_AFTER_MS = 15_000;
const SHORTEST_AVERAGE_SEC = 10;

interface Split {
  steadyMs: number;
  distanceM: number;
}

export interface Pace {
  /** Those of about the last 30 s, oldest first. */
  splits: Split[];
  movingMps: number | null;
}

export const NO_PACE: Pace = { splits: [], movingMps: null };

/** The pace once the distance has grown. */
export function paceAfter({ splits }: Pace, split: Split, movingSec: number): Pace {
  const movingMps = split.distanceM / Math.max(movingSec, SHORTEST_AVERAGE_SEC);
  const latest = splits.at(-1);
  if (latest && secondsBetween(latest, split) < SPLIT_EVERY_SEC) return { splits, movingMps };

  const isKept = (each: Split) => each === latest || secondsBetween(each, split) <= WINDOW_SEC;
  return { splits: [...splits.filter(isKept), split], movingMps };
}

/** The speed over about the last 30 s. Null at a standstill, and with no recent fix. */
export function speedMps({ track }: Odometer, now: EpochMs): number | null {
  if (!track) return null;
  const { previous, latest } = track.receiver;
  // Where fixes come rarely, the pace must last until the next one.
  const staleAfterMs = isGap(previous, latest) ? 2 * STALE_AFTER_MS : STALE_AFTER_MS;
  if (now - latest.t >= staleAfterMs) return null;

  const [oldest, ...later] = track.pace.splits;
  const newest = later.at(-1);
  if (!oldest || !newest) return null;
  return (newest.distanceM - oldest.distanceM) / secondsBetween(oldest, newest);
}

/** The yard's average speed, with the time spent standing left out. */
export function movingSpeedMps({ track }: Odometer): number | null {
  return track?.pace.movingMps ?? null;
}

/** Whether the fixes show 15 s without progress. Late or missing fixes show nothing. */
export function hasStopped({ track }: Odometer): boolean {
  return track?.stops.state === 'stopped';
}

/** From where the yard began to its last accepted point, which jitter does not move. */
export function metresFromStart({ track }: Odometer): number {
  return track ? metresBetween(track.origin, track.path.end) : 0;
}
