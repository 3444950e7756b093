import type { EpochMs } from '../../types/race';
import type { Odometer } from './odometer';

const STOPPED_AFTER_MS = 15_000;

/** When the runner counts as stopped short if no progress comes. Null while far from the finish. */
export function stoppedShortAt(odometer: Odometer, yardDistanceM: number): EpochMs | null {
  const { distanceM, lastAccepted } = odometer;
  return lastAccepted && distanceM > 0.9 * yardDistanceM ? lastAccepted.t + STOPPED_AFTER_MS : null;
}
