import type { Fix } from '../../types/race';
import { isGap, secondsBetween, type Sighting } from './fixQuality';

const SLOWEST_WALK_MPS = 0.25;
const SPEED_MEMORY_SEC = 10;

/** What the phone's reported speed says of the runner. */
export type Motion = 'moving' | 'unsure' | 'standing';

/** The mean reported speed. Null until one is above 0, since Android reports "unknown" as 0. */
export function meanSpeedAfter(
  meanMps: number | null,
  lastSeen: Sighting,
  fix: Fix,
): number | null {
  const speedMps = reportedSpeedMps(fix);
  if (speedMps === null || (speedMps === 0 && meanMps === null)) return meanMps;
  const weight = Math.min(secondsBetween(lastSeen, fix) / SPEED_MEMORY_SEC, 1);
  return weight * speedMps + (1 - weight) * (meanMps ?? 0);
}

export function reportedMotion(meanMps: number | null, lastSeen: Sighting, fix: Fix): Motion {
  const speedMps = reportedSpeedMps(fix);
  if (speedMps === null || meanMps === null) return 'unsure';
  // A resting phone reports a walking speed now and then, but not for long.
  if (Math.min(speedMps, meanMps) >= SLOWEST_WALK_MPS) return 'moving';
  const isStill = Math.max(speedMps, meanMps) < SLOWEST_WALK_MPS;
  // Standing at the end of a gap says nothing of the way across it.
  return isStill && !isGap(lastSeen, fix) ? 'standing' : 'unsure';
}

// iOS reports an unknown speed as -1.
function reportedSpeedMps({ speedMps }: Fix): number | null {
  return speedMps !== null && speedMps >= 0 ? speedMps : null;
}
