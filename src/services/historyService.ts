import { hasEnded } from '../race/liveRace';
import type { Stores } from '../stores/createStores';

/** Adds a race to the history as it ends, whether or not its last write has landed. */
export function logEndedRaces(stores: Stores): void {
  stores.race.subscribe(({ live }) => {
    if (!live || !hasEnded(live.race)) return;
    const { runs } = stores.history.getState();
    const isLogged = runs.some(({ id }) => id === live.race.id);
    if (!isLogged) stores.history.setState({ runs: [live.race, ...runs] });
  });
}
