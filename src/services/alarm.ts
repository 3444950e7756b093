import type { Cancel, Clock } from '../types/devices';
import type { EpochMs } from '../types/race';

/** One wake-up that can be moved: setting it again replaces the pending one. */
export interface Alarm {
  setFor: (at: EpochMs) => void;
  clear: () => void;
}

export function createAlarm(clock: Clock, callback: () => void): Alarm {
  let cancel: Cancel | undefined;
  return {
    setFor(at) {
      // The new one goes in first, so Android's wake lock is never let go in between.
      const cancelPrevious = cancel;
      cancel = clock.wakeAt(at, callback);
      cancelPrevious?.();
    },
    clear() {
      cancel?.();
      cancel = undefined;
    },
  };
}
