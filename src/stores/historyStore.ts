import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Run } from '../types/race';

interface HistoryState {
  /** Newest first. */
  runs: Run[];
}

export function createHistoryStore() {
  return createStore<HistoryState>(() => ({ runs: [] }));
}

export function isInHistory(stores: { history: StoreApi<HistoryState> }, run: Run): boolean {
  return stores.history.getState().runs.some(({ id }) => id === run.id);
}
