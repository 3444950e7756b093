import { createStore } from 'zustand/vanilla';

export type StorageFailure = 'fullStorage' | 'other';

interface SaveState {
  /** Set from a write that has failed, or is long overdue, until everything is saved. */
  failure: StorageFailure | null;
  /** The races whose changes are held up by it. */
  unsavedRaceIds: string[];
}

export function createSaveStore() {
  return createStore<SaveState>(() => ({ failure: null, unsavedRaceIds: [] }));
}
