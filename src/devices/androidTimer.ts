import { wakeAfter } from '../../modules/wake-up';
import type { Cancel } from '../types/devices';
import type { EpochMs } from '../types/race';

/** Soon enough for a cue still to be played. */
const SPARE_AFTER_MS = 100;

interface Timer {
  dueAt: EpochMs;
  elapse: () => void;
}

const running = new Set<Timer>();

/** A failure is not tried again, since there is nothing to wait with between tries. */
async function waitNatively(timer: Timer, delayMs: number): Promise<void> {
  try {
    await wakeAfter(delayMs);
  } catch (error) {
    return console.warn('Could not set a wake-up', error);
  }
  const overdue = [...running].filter(({ dueAt }) => dueAt < Date.now());
  for (const { elapse } of [...overdue, timer]) elapse();
}

/**
 * A timer that runs with the screen off, and outlives a native call that fails or never answers.
 * It ends at the first of: its call, a spare call, any later timer's call, and setTimeout.
 */
export function startAndroidTimer(delayMs: number, onElapsed: () => void): Cancel {
  const timer = { dueAt: Date.now() + delayMs, elapse };
  const timeout = setTimeout(elapse, delayMs + SPARE_AFTER_MS);
  running.add(timer);
  void waitNatively(timer, delayMs);
  void waitNatively(timer, delayMs + SPARE_AFTER_MS);

  function elapse(): void {
    if (!running.has(timer)) return;
    cancel();
    onElapsed();
  }

  // A timer lasts only seconds, so its native calls are left to run out.
  function cancel(): void {
    running.delete(timer);
    clearTimeout(timeout);
  }

  return cancel;
}
