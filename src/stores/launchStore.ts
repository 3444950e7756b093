import { createStore } from 'zustand/vanilla';

export type LaunchFailure =
  'fullStorage' | 'damagedDatabase' | 'unreadableDatabase' | 'newerDatabase';

interface LaunchState {
  status: 'loading' | 'ready' | LaunchFailure;
}

export function createLaunchStore() {
  return createStore<LaunchState>(() => ({ status: 'loading' }));
}
