import { createStore } from 'zustand/vanilla';

export type LaunchFailure = 'unreadableDatabase' | 'newerDatabase';

interface LaunchState {
  status: 'loading' | 'ready' | LaunchFailure;
}

export function createLaunchStore() {
  return createStore<LaunchState>(() => ({ status: 'loading' }));
}
