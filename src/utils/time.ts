export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Also true if the clock has stepped back, so that such a step holds nothing up. */
export function hasPassed(durationMs: number, since: number, now: number): boolean {
  return now < since || now - since >= durationMs;
}
