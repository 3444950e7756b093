import { nextBellAt } from '../../race/liveRace';
import { isCheckingFinish } from '../../race/phase';
import type { Stores } from '../../stores/createStores';
import type { Clock } from '../../types/devices';
import { hasPassed } from '../../utils/time';
import { createAlarm } from '../alarm';
import { attemptWithin } from '../attempt';

const ANSWER_WITHIN_MS = 20_000;

/** Brings a device up to what the stores hold now. Safe to repeat. */
export type Refresh = () => Promise<void>;

interface DisplayOptions {
  name: string;
  /** How often to refresh when only the distance has changed. */
  everyMs: number;
  refresh: Refresh;
}

/** The lock screen or the watch. One refresh runs at a time, so a slow device builds no backlog. */
export function createDisplay(
  clock: Clock,
  stores: Stores,
  { name, everyMs, refresh }: DisplayOptions,
) {
  const retry = createAlarm(clock, () => void refreshIfDue());
  let sentSummary = '';
  let sentAt = -Infinity;
  let isRefreshing = false;

  async function refreshIfDue(): Promise<void> {
    const summary = summaryOf(stores);
    const isDue = summary !== sentSummary || hasPassed(everyMs, sentAt, clock.now());
    if (isRefreshing || !isDue) return;

    sentSummary = summary;
    sentAt = clock.now();
    isRefreshing = true;
    const isDone = await attemptWithin(clock, ANSWER_WITHIN_MS, `update ${name}`, refresh);
    isRefreshing = false;
    // After the race has ended, nothing else would ask again.
    if (!isDone) retry.setFor(sentAt + everyMs);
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
