import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import { isTracking } from '../../stores/trackingStore';
import type { Devices } from '../../types/devices';
import type { TrackingStatus } from '../../types/permissions';
import { createAlarm } from '../alarm';
import { attemptWithin } from '../attempt';

/** Tracking is what keeps a locked phone running the app, and the last cues must still be heard. */
const KEEP_ON_AFTER_MISS_MS = 15_000;
const ANSWER_WITHIN_MS = 10_000;
const RETRY_AFTER_MS = 5000;

/** Keeps GPS on from Start to the end of the race, through every rest. */
export interface TrackingService {
  /** For a new race. It fails if the phone has been locked since the tap on Start. */
  start: () => void;
  /** Does nothing with no race, or in the background, where only the system can start GPS. */
  restart: () => void;
  stop: () => void;
  stopAfterLastCue: () => void;
  /** Fixes have arrived, so tracking is on, whoever started it. */
  noteFixes: () => void;
}

export function createTrackingService(
  { clock, location }: Devices,
  stores: Stores,
  onChanged: () => void,
): TrackingService {
  const retry = createAlarm(clock, restart);
  const lateStop = createAlarm(clock, stop);
  const isOn = () => isTracking(stores.tracking.getState());
  const inForeground = () => stores.foreground.getState().inForeground;

  function report(status: TrackingStatus): void {
    // A batch of fixes, or the answer to a start, can arrive after the race has ended.
    if (!raceUnderWay(stores)) return;
    stores.tracking.setState({ status });
    onChanged();
  }

  async function startGps(): Promise<void> {
    const hasStarted =
      inForeground() &&
      (await attemptWithin(clock, ANSWER_WITHIN_MS, 'start tracking', location.start));
    if (hasStarted) return report('startedInForeground');
    if (!isOn()) report('failedToStart');
    retry.setFor(clock.now() + RETRY_AFTER_MS);
  }

  function restart(): void {
    if (raceUnderWay(stores) && inForeground()) void startGps();
  }

  async function stopGps(): Promise<void> {
    const hasStopped = await attemptWithin(clock, ANSWER_WITHIN_MS, 'stop tracking', location.stop);
    if (!hasStopped && !raceUnderWay(stores)) lateStop.setFor(clock.now() + RETRY_AFTER_MS);
  }

  function stop(): void {
    retry.clear();
    stores.tracking.setState({ status: 'off' });
    void stopGps();
  }

  return {
    start() {
      lateStop.clear();
      void startGps();
    },
    restart,
    stop,
    stopAfterLastCue: () => lateStop.setFor(clock.now() + KEEP_ON_AFTER_MISS_MS),
    noteFixes() {
      if (!isOn()) report('resumedBySystem');
    },
  };
}
