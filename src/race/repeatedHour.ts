import type { EpochMs } from '../types/race';

/**
 * The instant to book for `at` on a phone that fires notifications by local time, or null if it
 * cannot be booked yet. When the clocks go back an hour repeats, and a time in its second pass
 * would fire in the first.
 */
export function bookableByLocalTime(
  at: EpochMs,
  now: EpochMs,
  utcOffsetMs: (at: EpochMs) => number,
): EpochMs | null {
  const offsetMs = utcOffsetMs(at);
  const isBeforeChange = (instant: EpochMs) => utcOffsetMs(instant) > offsetMs;
  if (!isBeforeChange(now)) return at;

  const repeatedMs = utcOffsetMs(now) - offsetMs;
  const isInSecondPass = isBeforeChange(at - repeatedMs);
  if (!isInSecondPass) return at;

  // A bell on the change itself could never be booked in time, so it rings a second early.
  const secondBefore = at - 1000;
  return isBeforeChange(secondBefore) ? secondBefore : null;
}
