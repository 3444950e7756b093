import type { Fix, Position } from '../../types/race';
import { secondsBetween } from './fixQuality';
import { metresBetween } from './geodesic';

const SLOWEST_WALK_MPS = 0.25;
const SPEED_MEMORY_SEC = 10;
const SCATTER_MEMORY_FIXES = 5;

/** `unsure` is a phone that reports no speed, or has only ever reported 0. */
export type Motion = 'moving' | 'unsure' | 'standing';

/** What the last few believed fixes say about the next one's noise. */
export interface Signal {
  lastSeen: Fix;
  seenBefore: Position;
  /** The mean detour that a fix makes between its neighbours. Near 0 on a smooth track. */
  scatterM: number;
  /** The mean reported speed. Null until the phone has reported one above 0. */
  meanSpeedMps: number | null;
}

export function signalFrom(fix: Fix): Signal {
  return { lastSeen: fix, seenBefore: positionOf(fix), scatterM: 0, meanSpeedMps: null };
}

export function signalAfter(signal: Signal, fix: Fix): Signal {
  return {
    lastSeen: fix,
    seenBefore: positionOf(signal.lastSeen),
    scatterM: scatterAfter(signal, fix),
    meanSpeedMps: meanSpeedAfter(signal, fix),
  };
}

export function reportedMotion({ lastSeen, meanSpeedMps }: Signal): Motion {
  const speedMps = reportedSpeedMps(lastSeen);
  if (speedMps === null || meanSpeedMps === null) return 'unsure';
  return speedMps > 0 && meanSpeedMps >= SLOWEST_WALK_MPS ? 'moving' : 'standing';
}

function scatterAfter({ seenBefore, lastSeen, scatterM }: Signal, fix: Fix): number {
  const viaLastSeenM = metresBetween(seenBefore, lastSeen) + metresBetween(lastSeen, fix);
  const detourM = viaLastSeenM - metresBetween(seenBefore, fix);
  // Turning on the spot makes a detour of twice the way back, and that much is no noise.
  const turnM = 2 * (reportedSpeedMps(fix) ?? 0) * secondsBetween(lastSeen, fix);
  return scatterM + (Math.max(detourM - turnM, 0) - scatterM) / SCATTER_MEMORY_FIXES;
}

function meanSpeedAfter({ lastSeen, meanSpeedMps }: Signal, fix: Fix): number | null {
  const speedMps = reportedSpeedMps(fix);
  if (speedMps === null || (speedMps === 0 && meanSpeedMps === null)) return meanSpeedMps;
  const weight = Math.min(secondsBetween(lastSeen, fix) / SPEED_MEMORY_SEC, 1);
  return weight * speedMps + (1 - weight) * (meanSpeedMps ?? 0);
}

// iOS reports an unknown speed as -1.
function reportedSpeedMps({ speedMps }: Fix): number | null {
  return speedMps !== null && speedMps >= 0 ? speedMps : null;
}

function positionOf({ lat, lon }: Position): Position {
  return { lat, lon };
}
