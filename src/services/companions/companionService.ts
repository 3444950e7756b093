import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import { keepFresh } from './keepFresh';
import { createActivityRefresh } from './liveActivity';
import { createNotificationRefresh } from './ongoingNotification';
import { createWatchRefresh } from './watch';

const LOCK_SCREEN_EVERY_MS = 30_000;
const WATCH_EVERY_MS = 10_000;

/** Makes the lock screen and the watch follow the race. The race never waits for either. */
export function followRace(devices: Devices, stores: Stores): void {
  const { clock, lockScreen } = devices;

  keepFresh(clock, stores, {
    name: 'the lock screen',
    everyMs: LOCK_SCREEN_EVERY_MS,
    refresh:
      lockScreen.kind === 'liveActivity'
        ? createActivityRefresh(lockScreen, devices, stores)
        : createNotificationRefresh(lockScreen, devices, stores),
  });
  keepFresh(clock, stores, {
    name: 'the watch',
    everyMs: WATCH_EVERY_MS,
    refresh: createWatchRefresh(devices, stores),
  });
}
