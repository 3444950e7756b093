import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LiveRace } from '../race/liveRace';
import type { PermissionStatus } from '../types/permissions';
import type { Format, Run } from '../types/race';
import type { Settings } from '../types/settings';

export type LaunchFailure = 'unreadableDatabase' | 'newerDatabase';

interface AppStatus {
  launch: 'loading' | 'ready' | LaunchFailure;
  inForeground: boolean;
  /** How this process came by its fixes. Only in the foreground can it start GPS itself. */
  tracking: 'off' | 'failedToStart' | 'startedInForeground' | 'resumedBySystem';
  /** True from a failed write until its retry succeeds. */
  hasUnsavedChanges: boolean;
}

/** One snapshot per subject. Services write them; screens and other services follow them. */
export interface Stores {
  app: StoreApi<AppStatus>;
  /** Holds a race from Start until the runner leaves Race over. Every catch-up sets it. */
  race: StoreApi<{ live: LiveRace | null }>;
  /** Newest first. */
  history: StoreApi<{ runs: Run[] }>;
  format: StoreApi<{ defaultFormat: Format | null }>;
  settings: StoreApi<Settings>;
  /** Null until the phone has answered. */
  permissions: StoreApi<{ status: PermissionStatus | null }>;
}

export function createStores(settings: Settings, inForeground: boolean): Stores {
  return {
    app: storeOf<AppStatus>({
      launch: 'loading',
      inForeground,
      tracking: 'off',
      hasUnsavedChanges: false,
    }),
    race: storeOf<{ live: LiveRace | null }>({ live: null }),
    history: storeOf<{ runs: Run[] }>({ runs: [] }),
    format: storeOf<{ defaultFormat: Format | null }>({ defaultFormat: null }),
    settings: storeOf(settings),
    permissions: storeOf<{ status: PermissionStatus | null }>({ status: null }),
  };
}

function storeOf<State>(initial: State): StoreApi<State> {
  return createStore<State>(() => initial);
}
