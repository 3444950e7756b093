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
      cancel?.();
      cancel = clock.wakeAt(at, callback);
    },
    clear: () => cancel?.(),
  };
}
