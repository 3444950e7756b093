import {
  deleteAllEvents,
  deleteEventsUpTo,
  loadQueuedEvents,
  queueEvent,
} from '../../db/analytics';
import { isUnderWay } from '../../race/liveRace';
import type { Stores } from '../../stores/createStores';
import type { UsageEvent } from '../../types/analytics';
import type { Devices } from '../../types/devices';
import { attempt } from '../attempt';
import type { Storage } from '../storage/saveService';

export interface AnalyticsService {
  /** Does nothing unless the runner has turned analytics on. */
  track: (event: UsageEvent) => void;
}

export function createAnalyticsService(
  { clock, uploader }: Devices,
  stores: Stores,
  { database, saves }: Storage,
): AnalyticsService {
  const isOn = () => stores.settings.getState().analytics;
  let isUploading = false;

  async function uploadQueue(): Promise<void> {
    if (!uploader || !isOn() || isUploading) return;
    isUploading = true;
    await attempt('upload analytics', async () => {
      const events = await database.run(loadQueuedEvents);
      const last = events.at(-1);
      if (!last || !isOn()) return;
      await uploader.upload(events);
      await database.write((sql) => deleteEventsUpTo(sql, last.id));
    });
    isUploading = false;
  }

  function track(event: UsageEvent): void {
    if (!isOn()) return;
    const queued = { installId: stores.settings.getState().installId, at: clock.now(), event };
    void saves.save((sql) => queueEvent(sql, queued)).then(uploadQueue);
  }

  stores.race.subscribe(({ live }, before) => {
    const isResume = stores.app.getState().launch !== 'ready';
    if (!live || isResume || isUnderWay(live) === isUnderWay(before.live)) return;
    const { formatSnapshot, yardsCompleted, endReason } = live.race;
    const { yardDistanceM, intervalSec, courseType } = formatSnapshot;
    if (isUnderWay(live)) track({ name: 'raceStarted', yardDistanceM, intervalSec, courseType });
    else track({ name: 'raceEnded', yardsCompleted, endReason });
  });

  stores.settings.subscribe(({ analytics }, before) => {
    if (analytics === before.analytics) return;
    // A launch also turns the setting on, as it restores it: that sends what was left queued.
    if (analytics) void uploadQueue();
    else void saves.save(deleteAllEvents);
  });

  return { track };
}
