import type { EpochMs } from '../../types/race';
import type { Odometer } from './odometer';

const STALE_AFTER_MS = 15_000;

/** The runner's current speed, or null at a standstill or with no recent fix. */
export function speedMps({ lastAccepted }: Odometer, now: EpochMs): number | null {
  if (lastAccepted === null || now - lastAccepted.t > STALE_AFTER_MS) return null;
  return lastAccepted.speedMps || null;
}
