import AsyncStorage from 'expo-sqlite/kv-store';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PermissionStatus } from '../../src/types/permissions';
import { ALL_GRANTED } from '../standIns/standInPermissions';

export interface Controls {
  gps: 'run' | 'dawdle' | 'stop' | 'stopShort' | 'lost';
  clockSpeed: number;
  /** How far the stand-in clock is ahead of the real one. */
  aheadMs: number;
  /** When the runner last changed pace, and how far round the lap. */
  lastPace: { at: number; metres: number; speedMps: number };
  permissions: PermissionStatus;
  isDiskFull: boolean;
  isMuted: boolean;
  isBatteryLow: boolean;
}

/** What the panel sets. It is kept across reloads, as the world outlives an app. */
export const controls = createStore(
  persist<Controls>(
    () => ({
      gps: 'run',
      clockSpeed: 1,
      aheadMs: 0,
      lastPace: { at: 0, metres: 0, speedMps: 0 },
      permissions: {
        ...ALL_GRANTED,
        location: 'unasked',
        backgroundLocation: 'unasked',
        notifications: 'unasked',
      },
      isDiskFull: false,
      isMuted: false,
      isBatteryLow: false,
    }),
    { name: 'controls', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
