import { activeYard, type LiveRace } from './liveRace';

const TURNAROUND_SHOWN_M = 100;

/** Whether the cutoff's bell has rung, and the verdict waits for late fixes. */
export function isCheckingFinish(live: LiveRace): boolean {
  const yard = activeYard(live);
  return yard !== null && live.cuedUntil >= yard.cutoffAt;
}

/** Whether "Turn around" was said within the last 100 m, or less on a short course. */
export function isAtTurnaround(live: LiveRace): boolean {
  const yard = activeYard(live);
  if (!yard?.turnaroundPrompted) return false;
  const halfM = live.race.formatSnapshot.yardDistanceM / 2;
  return yard.distanceM - live.turnaroundAtM < Math.min(TURNAROUND_SHOWN_M, halfM / 2);
}
