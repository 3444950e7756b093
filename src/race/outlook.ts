import type { Format } from '../types/race';
import { movingSpeedMps } from './distance/pace';
import { activeYard, metresToGo, type LiveRace } from './liveRace';

/** The rest that the yard's average speed while moving earns. Negative if it misses the cutoff. */
export function expectedRestMs(live: LiveRace): number | null {
  const yard = activeYard(live);
  const speedMps = movingSpeedMps(live.odometer);
  const lastTrusted = live.whereabouts.last;
  if (!yard || speedMps === null || !lastTrusted) return null;
  // From that fix, as the distance is. From now, late fixes would look like lost time.
  return yard.cutoffAt - lastTrusted.t - (metresToGo(live) / speedMps) * 1000;
}

export function slowestSpeedMps(format: Pick<Format, 'yardDistanceM' | 'intervalSec'>): number {
  return format.yardDistanceM / format.intervalSec;
}
