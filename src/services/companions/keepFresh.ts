import { isCheckingFinish } from '../../race/cues';
import { nextBellAt } from '../../race/liveRace';
import type { Stores } from '../../stores/createStores';
import type { Clock } from '../../types/devices';
import { attempt } from '../attempt';

/** Brings a device up to what the stores hold now. Safe to repeat. */
export type Refresh = () => Promise<void>;

interface Follower {
  name: string;
  /** How often to refresh with no news. That carries the distance, and retries a failure. */
  everyMs: number;
  refresh: Refresh;
}

/** Refreshes at once for news. One refresh runs at a time, so a slow device builds no backlog. */
export function keepFresh(clock: Clock, stores: Stores, follower: Follower): void {
  let last = { news: '', at: -Infinity };
  let isRefreshing = false;

  async function refreshIfDue(): Promise<void> {
    // Until the launch has read the database, an empty store does not mean that there is no race.
    if (isRefreshing || stores.app.getState().launch !== 'ready') return;
    const next = { news: newsIn(stores), at: clock.now() };
    // The clock can step back.
    if (next.news === last.news && Math.abs(next.at - last.at) < follower.everyMs) return;

    last = next;
    isRefreshing = true;
    await attempt(`update ${follower.name}`, follower.refresh);
    isRefreshing = false;
    void refreshIfDue();
  }

  for (const store of [stores.race, stores.app, stores.settings]) {
    store.subscribe(() => void refreshIfDue());
  }
}

/** Changes whenever something happens that cannot wait. */
function newsIn(stores: Stores): string {
  const { live } = stores.race.getState();
  const { unit, haptics } = stores.settings.getState();
  const phase = live && [live.race.id, live.race.state, nextBellAt(live), isCheckingFinish(live)];
  return JSON.stringify([phase, unit, haptics, stores.app.getState().inForeground]);
}
