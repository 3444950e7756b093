import type { Cancel } from '../../src/types/devices';
import type { EpochMs } from '../../src/types/race';

interface WakeUp {
  at: EpochMs;
  callback: () => void;
}

export type VirtualClock = ReturnType<typeof createVirtualClock>;

/** A clock that moves only when it is told to. `settle` lets each wake-up's promises run. */
export function createVirtualClock(startAt: EpochMs, settle: () => Promise<void>) {
  const wakeUps = new Set<WakeUp>();
  let now = startAt;

  function earliestUntil(instant: EpochMs): WakeUp | undefined {
    return [...wakeUps].filter(({ at }) => at <= instant).sort((a, b) => a.at - b.at)[0];
  }

  function wakeAt(at: EpochMs, callback: () => void): Cancel {
    const wakeUp = { at, callback };
    wakeUps.add(wakeUp);
    return () => void wakeUps.delete(wakeUp);
  }

  /** Runs each wake-up on the way at its own instant. Never goes back. */
  async function advanceTo(instant: EpochMs): Promise<void> {
    for (let next = earliestUntil(instant); next; next = earliestUntil(instant)) {
      wakeUps.delete(next);
      now = Math.max(now, next.at);
      next.callback();
      await settle();
    }
    now = Math.max(now, instant);
  }

  return {
    now: () => now,
    wakeAt,
    advanceTo,
    stepBack: (ms: number) => void (now -= ms),
  };
}
