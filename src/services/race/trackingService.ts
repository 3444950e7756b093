import { isUnderWay } from '../../race/liveRace';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import { createAlarm } from '../alarm';
import { attempt } from '../attempt';

/** Tracking is what keeps a locked phone running the app, and the last cues must still be heard. */
const KEEP_ON_AFTER_MISS_MS = 15_000;
const RETRY_AFTER_MS = 5000;

/** Keeps GPS on from Start to the end of the race, through every rest. */
export interface TrackingService {
  /** Starts or stops GPS to suit the race. Safe to repeat. */
  matchRace: () => void;
  /** Fixes have arrived, so tracking is on, whoever started it. */
  noteFixes: () => void;
}

export function isTracking(stores: Stores): boolean {
  const { tracking } = stores.app.getState();
  return tracking === 'startedInForeground' || tracking === 'resumedBySystem';
}

export function createTrackingService(
  { clock, location }: Devices,
  stores: Stores,
): TrackingService {
  const alarm = createAlarm(clock, matchRace);

  async function start(): Promise<void> {
    const hasStarted = await attempt('start tracking', location.start);
    if (hasStarted) return stores.app.setState({ tracking: 'startedInForeground' });
    if (!isTracking(stores)) stores.app.setState({ tracking: 'failedToStart' });
    alarm.setFor(clock.now() + RETRY_AFTER_MS);
  }

  function stop(): void {
    stores.app.setState({ tracking: 'off' });
    void attempt('stop tracking', location.stop);
  }

  function matchRace(): void {
    alarm.clear();
    if (!raceUnderWay(stores)) stop();
    else if (stores.app.getState().inForeground) void start();
  }

  function noteFixes(): void {
    if (!isTracking(stores)) stores.app.setState({ tracking: 'resumedBySystem' });
  }

  stores.race.subscribe(({ live }, before) => {
    if (isUnderWay(live) === isUnderWay(before.live)) return;
    if (live?.race.state === 'finished') return alarm.setFor(clock.now() + KEEP_ON_AFTER_MISS_MS);
    matchRace();

    const { launch, inForeground } = stores.app.getState();
    const wasLockedOnStart = isUnderWay(live) && launch === 'ready' && !inForeground;
    if (wasLockedOnStart) stores.app.setState({ tracking: 'failedToStart' });
  });

  return { matchRace, noteFixes };
}
