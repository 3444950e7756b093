import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRaceUnderWay, type LiveRace } from '../race/liveRace';

interface RaceState {
  /** Holds a race from Start until the runner leaves Race over. Every catch-up sets it. */
  live: LiveRace | null;
}

export function createRaceStore() {
  return createStore<RaceState>(() => ({ live: null }));
}

/** Null with no race, and once it has ended. */
export function raceUnderWay(stores: { race: StoreApi<RaceState> }): LiveRace | null {
  const { live } = stores.race.getState();
  return isRaceUnderWay(live) ? live : null;
}
