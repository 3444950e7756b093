import type { EpochMs } from '../types/race';
import type { LiveRace } from './liveRace';

const WEAK_AFTER_MS = 30_000;

export type GpsSignal = 'searching' | 'good' | 'weak';

export function gpsSignal({ lastUsableFixAt, createdAt }: LiveRace, now: EpochMs): GpsSignal {
  if (now - (lastUsableFixAt ?? createdAt) >= WEAK_AFTER_MS) return 'weak';
  return lastUsableFixAt === null ? 'searching' : 'good';
}
