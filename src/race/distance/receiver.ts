import type { Fix, Position } from '../../types/race';
import type { DatedFix } from './fixClock';
import { isGap, secondsBetween } from './fixQuality';
import { flatMetresBetween, positionOf } from './geodesic';
import { NO_WOBBLE, wobbleAfter, type Wobble } from './wobble';

const SLOWEST_MOVE_MPS = 0.15;
const SPEED_MEMORY_SEC = 10;
export const LONG_LEG_M = { anyTime: 25, sudden: 12 };
const STILL_LEG_M = 2;

/** What the phone's reported speed says of the runner. */
export type Motion = 'moving' | 'unsure' | 'standing';

/** What a yard's latest trusted fixes say of the phone's GPS. */
export interface Receiver {
  /** The same as `latest` until there are two. */
  previous: DatedFix;
  latest: DatedFix;
  /** From the one to the other. */
  legM: number;
  isLongLeg: boolean;
  /** Where the last long leg before that one began. */
  longLegFrom: Position | null;
  wobble: Wobble;
  /** Null until a speed is above 0, since Android reports "unknown" as 0. */
  meanSpeedMps: number | null;
  motion: Motion;
}

export function receiverFrom(start: DatedFix): Receiver {
  return {
    previous: start,
    latest: start,
    legM: 0,
    isLongLeg: false,
    longLegFrom: null,
    wobble: NO_WOBBLE,
    meanSpeedMps: null,
    motion: 'unsure',
  };
}

export function receiverAfter(before: Receiver, fix: DatedFix): Receiver {
  const meanSpeedMps = meanSpeedAfter(before, fix);
  const legM = flatMetresBetween(before.latest, fix);
  const isSudden = before.legM < STILL_LEG_M || isGap(before.latest, fix);
  return {
    previous: before.latest,
    latest: fix,
    legM,
    isLongLeg: legM > (isSudden ? LONG_LEG_M.sudden : LONG_LEG_M.anyTime),
    longLegFrom: before.isLongLeg ? positionOf(before.previous) : before.longLegFrom,
    wobble: wobbleAfter(before.wobble, [before.previous, before.latest, fix]),
    meanSpeedMps,
    motion: motionOf(meanSpeedMps, before.latest, fix),
  };
}

function meanSpeedAfter({ meanSpeedMps, latest }: Receiver, fix: DatedFix): number | null {
  const speedMps = reportedSpeedMps(fix);
  if (speedMps === null || (speedMps === 0 && meanSpeedMps === null)) return meanSpeedMps;
  const weight = Math.min(secondsBetween(latest, fix) / SPEED_MEMORY_SEC, 1);
  return weight * speedMps + (1 - weight) * (meanSpeedMps ?? 0);
}

function motionOf(meanMps: number | null, previous: DatedFix, fix: DatedFix): Motion {
  const speedMps = reportedSpeedMps(fix);
  if (speedMps === null || meanMps === null) return 'unsure';
  // A resting phone reports a walking speed now and then, but not for long.
  if (Math.min(speedMps, meanMps) >= SLOWEST_MOVE_MPS) return 'moving';
  const isStill = Math.max(speedMps, previous.speedMps ?? 0, meanMps) < SLOWEST_MOVE_MPS;
  // Standing at the end of a gap says nothing of the way across it.
  return isStill && !isGap(previous, fix) ? 'standing' : 'unsure';
}

// iOS reports an unknown speed as -1.
function reportedSpeedMps({ speedMps }: Fix): number | null {
  return speedMps !== null && speedMps >= 0 ? speedMps : null;
}
