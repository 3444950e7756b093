import type { EpochMs, Fix } from '../../types/race';

/** A fix may take this long to arrive, so a smaller difference cannot be told from delivery. */
const DELIVERY_MS = 5000;
const JITTER_MS = 1000;
const SHORT_PROOF = { deliveries: 2, ms: 2000 };
// Taking late fixes for a wrong clock would move a finish past the cutoff.
const LONG_PROOF = { deliveries: 5, ms: 60_000 };

/** A fix whose `t` is on the phone's clock. */
export interface DatedFix extends Fix {
  /** The same instant on a clock that nobody resets. Order and speed are judged by it. */
  steadyMs: number;
  /** Its place among its yard's stored points. Null unless it is one. */
  sequence: number | null;
}

/** How the fixes' timestamps relate to the phone's clock, which rings the bell. */
export interface FixClock {
  /** How far the phone's clock is ahead of the timestamps. */
  aheadMs: number;
  /** How far the steady clock is ahead of the phone's. */
  steadyAheadMs: number;
  suspected: Difference | null;
}

/** Another value for `aheadMs`, which the latest deliveries agree on. */
interface Difference {
  aheadMs: number;
  deliveries: number;
  since: { now: EpochMs; timestamp: number };
  /** Their first fix, if its timestamp made it useless. Null if it may only have been late. */
  misdated: Fix | null;
}

interface Arrival {
  now: EpochMs;
  firstBellAt: EpochMs;
  lastUsableFixAt: EpochMs | null;
}

export const TRUE_CLOCK: FixClock = { aheadMs: 0, steadyAheadMs: 0, suspected: null };

/** Says when each fix of a delivery was taken, oldest first. Any in the future is left out. */
export function dateFixes(
  before: FixClock,
  delivery: Fix[],
  arrival: Arrival,
): { clock: FixClock; fixes: DatedFix[] } {
  const batch = [...delivery].sort((a, b) => a.t - b.t);
  const { clock, recovered } = compareClocks(before, batch, arrival);
  const taken = (recovered ? [recovered, ...batch] : batch)
    .map((fix) => ({ ...fix, t: fix.t + clock.aheadMs }))
    .filter(({ t }) => t <= arrival.now);

  const steadyAheadMs = clock.steadyAheadMs + stepBackMs(taken, arrival);
  return {
    clock: { ...clock, steadyAheadMs },
    fixes: taken.map((fix) => ({ ...fix, steadyMs: fix.t + steadyAheadMs, sequence: null })),
  };
}

function compareClocks(
  clock: FixClock,
  batch: Fix[],
  arrival: Arrival,
): { clock: FixClock; recovered?: Fix | null } {
  const [oldest] = batch;
  const newest = batch.at(-1);
  if (!oldest || !newest) return { clock };

  const { now } = arrival;
  const ageMs = now - newest.t;
  // No fix arrives before it is taken, so the youngest one is nearest the truth.
  if (fitsClock(ageMs, clock)) return { clock: setAhead(clock, Math.min(clock.aheadMs, ageMs)) };

  const earlier = clock.suspected;
  if (!earlier || Math.abs(ageMs - earlier.aheadMs) > DELIVERY_MS) {
    const misdated = couldBeLate(newest.t + clock.aheadMs, arrival) ? null : oldest;
    const since = { now, timestamp: newest.t };
    return { clock: { ...clock, suspected: { aheadMs: ageMs, deliveries: 1, since, misdated } } };
  }

  const aheadMs = Math.min(earlier.aheadMs, ageMs);
  const suspected = { ...earlier, aheadMs, deliveries: earlier.deliveries + 1 };
  if (!isProven(suspected, newest, now)) return { clock: { ...clock, suspected } };

  const corrected = setAhead(clock, aheadMs);
  if (suspected.misdated) return { clock: corrected, recovered: suspected.misdated };
  // These fixes were measured as they came, so the correction is no gap between them.
  const steadyAheadMs = clock.steadyAheadMs - (corrected.aheadMs - clock.aheadMs);
  return { clock: { ...corrected, steadyAheadMs } };
}

/** Whether a delivery whose newest fix is this old, by its timestamp, needs no other explanation. */
function fitsClock(ageMs: number, { aheadMs }: FixClock): boolean {
  if (ageMs > aheadMs + DELIVERY_MS) return false;
  // Dated in the future: that fits only a clock already known to be about that slow.
  if (ageMs < 0) return ageMs >= aheadMs - JITTER_MS;
  // Dated in the past: a clock that was slow may have been put right.
  return aheadMs >= -JITTER_MS;
}

function setAhead(clock: FixClock, aheadMs: number): FixClock {
  const isOnlyDelivery = aheadMs >= 0 && aheadMs <= DELIVERY_MS;
  return { ...clock, aheadMs: isOnlyDelivery ? 0 : aheadMs, suspected: null };
}

function couldBeLate(t: EpochMs, { now, firstBellAt, lastUsableFixAt }: Arrival): boolean {
  return t >= firstBellAt && t >= (lastUsableFixAt ?? t) && t <= now;
}

// Both clocks must have run on: a repeated fix stops one, and a backlog takes no time on the other.
function isProven({ deliveries, since, misdated }: Difference, newest: Fix, now: EpochMs): boolean {
  const proof = misdated ? SHORT_PROOF : LONG_PROOF;
  const lastedMs = Math.min(now - since.now, newest.t - since.timestamp);
  return deliveries >= proof.deliveries && lastedMs >= proof.ms;
}

function stepBackMs([oldest]: Fix[], { now, lastUsableFixAt }: Arrival): number {
  if (lastUsableFixAt === null || lastUsableFixAt <= now) return 0;
  // The time that passed across the step is unknown. Too little would make the next fix a jump.
  return lastUsableFixAt - (oldest?.t ?? now) + DELIVERY_MS;
}
