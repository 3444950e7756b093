import type { EpochMs } from '../types/race';
import { hasPassed } from '../utils/time';
import type { LiveRace } from './liveRace';

const WEAK_AFTER_MS = 30_000;

export type GpsSignal = 'searching' | 'good' | 'weak';

export function gpsSignal({ lastUsableFixAt, trackingSince }: LiveRace, now: EpochMs): GpsSignal {
  if (lastUsableFixAt !== null && now - lastUsableFixAt < WEAK_AFTER_MS) return 'good';
  return hasPassed(WEAK_AFTER_MS, trackingSince, now) ? 'weak' : 'searching';
}
