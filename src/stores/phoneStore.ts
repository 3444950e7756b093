import { createStore } from 'zustand/vanilla';

interface PhoneState {
  /** Its media volume is at zero. */
  isMuted: boolean;
  isRingerSilenced: boolean;
  /** Null unless the battery is low and not charging. */
  lowBatteryPercent: number | null;
}

export function createPhoneStore() {
  return createStore<PhoneState>(() => ({
    isMuted: false,
    isRingerSilenced: false,
    lowBatteryPercent: null,
  }));
}
