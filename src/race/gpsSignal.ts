import type { EpochMs } from '../types/race';
import type { LiveRace } from './liveRace';

const WEAK_AFTER_MS = 30_000;

export type GpsSignal = 'searching' | 'good' | 'weak';

export function gpsSignal({ lastUsableFixAt, launchedAt }: LiveRace, now: EpochMs): GpsSignal {
  if (lastUsableFixAt !== null && now - lastUsableFixAt < WEAK_AFTER_MS) return 'good';
  return now - launchedAt < WEAK_AFTER_MS ? 'searching' : 'weak';
}
