import {
  deleteAllEvents,
  deleteEventsUpTo,
  loadQueuedEvents,
  queueEvent,
} from '../../db/analytics';
import type { Stores } from '../../stores/createStores';
import type { UsageEvent } from '../../types/analytics';
import type { Devices } from '../../types/devices';
import type { Race, Run } from '../../types/race';
import { attempt } from '../attempt';
import type { Storage } from '../storage/storage';

export interface AnalyticsService {
  /** Does nothing unless the runner has turned analytics on. */
  track: (event: UsageEvent) => void;
  trackStart: (race: Race) => void;
  /** A discarded race leaves no run, and counts as quit with no yards. */
  trackEnd: (run: Run | null) => void;
  sendQueued: () => void;
  dropQueued: () => void;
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

  return {
    track,
    trackStart({ formatSnapshot: { yardDistanceM, intervalSec, courseType } }) {
      track({ name: 'raceStarted', yardDistanceM, intervalSec, courseType });
    },
    trackEnd(run) {
      const yardsCompleted = run?.yardsCompleted ?? 0;
      track({ name: 'raceEnded', yardsCompleted, endReason: run?.endReason ?? 'quit' });
    },
    sendQueued: () => void uploadQueue(),
    dropQueued: () => void saves.save(deleteAllEvents),
  };
}
