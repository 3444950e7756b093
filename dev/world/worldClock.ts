import { timerClock } from '../../src/devices/timerClock';
import type { EpochMs } from '../../src/types/race';
import { createQueue } from '../../src/utils/queue';
import { createVirtualClock } from '../standIns/virtualClock';
import { controls } from './controls';

const STEP_MS = 50;
/** The disk keeps real time, so a clock that ran further ahead would make it look stuck. */
const MOST_UNSAVED_MS = 24_000;

/** A timer between wake-ups would make a skipped hour take a minute, so this yields to promises. */
async function settle(): Promise<void> {
  for (let turn = 0; turn < 20; turn++) await Promise.resolve();
}

/** A clock that keeps pace with the real one, runs faster, or skips. No wake-up is passed over. */
export function createWorldClock(whenSaved: () => Promise<void>) {
  const virtual = createVirtualClock(Date.now() + controls.getState().aheadMs, settle);
  const inOrder = createQueue();
  let savedAt = virtual.now();

  function advance(extraMs: number): Promise<void> {
    if (extraMs > 0) controls.setState(({ aheadMs }) => ({ aheadMs: aheadMs + extraMs }));
    const target = Date.now() + controls.getState().aheadMs;
    return inOrder(async () => {
      while (savedAt + MOST_UNSAVED_MS < target) {
        savedAt += MOST_UNSAVED_MS;
        await virtual.advanceTo(savedAt);
        await whenSaved();
      }
      await virtual.advanceTo(target);
    });
  }

  async function keepPace(): Promise<void> {
    await advance(STEP_MS * (controls.getState().clockSpeed - 1));
    setTimeout(() => void keepPace(), STEP_MS);
  }

  void keepPace();
  return {
    now: virtual.now,
    wakeAt: virtual.wakeAt,
    utcOffsetMs: timerClock.utcOffsetMs,
    skipTo: (at: EpochMs) => advance(at - virtual.now()),
  };
}
