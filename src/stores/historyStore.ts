import { createStore } from 'zustand/vanilla';
import type { Run } from '../types/race';

interface HistoryState {
  /** Newest first. */
  runs: Run[];
}

export function createHistoryStore() {
  return createStore<HistoryState>(() => ({ runs: [] }));
}
