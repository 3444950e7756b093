import { t } from '../i18n';
import { isUnderWay } from '../race/liveRace';
import type { Stores } from '../stores/createStores';
import type { Devices } from '../types/devices';
import { createAlarm } from './alarm';
import { attempt } from './attempt';

/** Tracking is what keeps a locked phone running the app, and the last cues must still be heard. */
const KEEP_ON_AFTER_MISS_MS = 15_000;

/** Keeps GPS on from Start to the end of the race, through every rest. */
export interface TrackingService {
  /** Starts or stops GPS to suit the race. Safe to repeat. */
  matchRace: () => void;
  /** Fixes have arrived, so tracking is on, whoever started it. */
  noteFixes: () => void;
}

export function createTrackingService(
  { clock, location, toasts }: Devices,
  stores: Stores,
): TrackingService {
  const delayedStop = createAlarm(clock, stop);

  async function start(): Promise<void> {
    const hasStarted = await attempt('start tracking', location.start);
    if (hasStarted) stores.app.setState({ tracking: 'startedInForeground' });
    else toasts.show('error', t('race.trackingFailed'));
  }

  function stop(): void {
    stores.app.setState({ tracking: 'off' });
    void attempt('stop tracking', location.stop);
  }

  function matchRace(): void {
    delayedStop.clear();
    if (!isUnderWay(stores.race.getState().live)) return stop();
    if (stores.app.getState().inForeground) void start();
  }

  stores.race.subscribe(({ live }, before) => {
    if (isUnderWay(live) === isUnderWay(before.live)) return;
    if (live?.race.state === 'finished') delayedStop.setFor(clock.now() + KEEP_ON_AFTER_MISS_MS);
    else matchRace();
  });

  function noteFixes(): void {
    const isNews = stores.app.getState().tracking === 'off';
    if (isNews) stores.app.setState({ tracking: 'resumedBySystem' });
  }

  return { matchRace, noteFixes };
}
