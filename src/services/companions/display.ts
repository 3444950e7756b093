import { nextBellAt } from '../../race/liveRace';
import { isCheckingFinish } from '../../race/phase';
import type { Stores } from '../../stores/createStores';
import type { Clock } from '../../types/devices';
import { attempt } from '../attempt';

/** Brings a device up to what the stores hold now. Safe to repeat. */
export type Refresh = () => Promise<void>;

interface DisplayOptions {
  name: string;
  /** How often to refresh when only the distance has changed. */
  everyMs: number;
  refresh: Refresh;
}

/** The lock screen or the watch. One refresh runs at a time, so a slow device builds no backlog. */
export function createDisplay(clock: Clock, stores: Stores, options: DisplayOptions) {
  let sentSummary = '';
  let sentAt = -Infinity;
  let isRefreshing = false;

  async function refreshIfDue(): Promise<void> {
    const summary = summaryOf(stores);
    // The clock can step back.
    const isDue = summary !== sentSummary || Math.abs(clock.now() - sentAt) >= options.everyMs;
    if (isRefreshing || !isDue) return;

    sentSummary = summary;
    sentAt = clock.now();
    isRefreshing = true;
    await attempt(`update ${options.name}`, options.refresh);
    isRefreshing = false;
    // The race may have moved on meanwhile.
    void refreshIfDue();
  }

  return { update: () => void refreshIfDue() };
}

/** Everything but the distance that a refresh depends on. A change here is sent at once. */
function summaryOf(stores: Stores): string {
  const { live } = stores.race.getState();
  const { unit, haptics } = stores.settings.getState();
  const phase = live && [live.race.id, live.race.state, nextBellAt(live), isCheckingFinish(live)];
  return JSON.stringify([phase, unit, haptics, stores.foreground.getState().inForeground]);
}
