import { isUnderWay, type LiveRace } from '../race/liveRace';
import type { Stores } from './createStores';

/** Null with no race, and once it has ended. */
export function raceUnderWay(stores: Stores): LiveRace | null {
  const { live } = stores.race.getState();
  return isUnderWay(live) ? live : null;
}
