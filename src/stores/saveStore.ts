import { createStore } from 'zustand/vanilla';

interface SaveState {
  /** True from a failed write until its retry succeeds. */
  hasUnsavedChanges: boolean;
}

export function createSaveStore() {
  return createStore<SaveState>(() => ({ hasUnsavedChanges: false }));
}
