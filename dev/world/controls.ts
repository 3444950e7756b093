import AsyncStorage from 'expo-sqlite/kv-store';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PermissionStatus } from '../../src/types/permissions';
import { ALL_GRANTED } from '../standIns/standInPermissions';

export interface Controls {
  gps: 'run' | 'stop' | 'lost';
  clockSpeed: number;
  /** How far the stand-in clock is ahead of the real one. */
  aheadMs: number;
  /** When the runner last stopped or set off, and at which second of the lap's fixes. */
  lastChange: { at: number; second: number; isStanding: boolean };
  permissions: PermissionStatus;
  isDiskFull: boolean;
}

/** What the panel sets. It is kept across reloads, as the world outlives an app. */
export const controls = createStore(
  persist<Controls>(
    () => ({
      gps: 'run',
      clockSpeed: 1,
      aheadMs: 0,
      lastChange: { at: 0, second: 0, isStanding: false },
      permissions: {
        ...ALL_GRANTED,
        location: 'unasked',
        backgroundLocation: 'unasked',
        notifications: 'unasked',
      },
      isDiskFull: false,
    }),
    { name: 'controls', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
