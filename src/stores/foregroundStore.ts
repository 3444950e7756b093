import { createStore } from 'zustand/vanilla';

interface ForegroundState {
  inForeground: boolean;
}

export function createForegroundStore(inForeground: boolean) {
  return createStore<ForegroundState>(() => ({ inForeground }));
}
