import type { EpochMs, Format } from '../types/race';
import { speedMps } from './distance/pace';
import { activeYard, metresToGo, type LiveRace } from './liveRace';

/** The rest that the current pace earns. Negative if it misses the cutoff; null with no pace. */
export function expectedRestMs(live: LiveRace, now: EpochMs): number | null {
  const yard = activeYard(live);
  const currentMps = speedMps(live.odometer, now);
  if (!yard || currentMps === null) return null;
  // From the last fix, as the distance is. From now, it would flicker between fixes.
  const measuredAt = live.lastUsableFixAt ?? now;
  return yard.cutoffAt - measuredAt - (metresToGo(live) / currentMps) * 1000;
}

export function slowestSpeedMps(format: Pick<Format, 'yardDistanceM' | 'intervalSec'>): number {
  return format.yardDistanceM / format.intervalSec;
}
