import { createStore } from 'zustand/vanilla';
import type { PhoneInfo } from '../types/devices';
import type { Settings } from '../types/settings';

export function freshSettings(phoneInfo: PhoneInfo): Settings {
  return {
    unit: phoneInfo.regionUnit(),
    voice: true,
    haptics: true,
    volume: 1,
    analytics: false,
    installId: phoneInfo.newId(),
  };
}

export function createSettingsStore(phoneInfo: PhoneInfo) {
  return createStore(() => freshSettings(phoneInfo));
}
