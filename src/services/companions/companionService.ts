import { tapForVerdict, wristState } from '../../companions/wrist';
import type { Step } from '../../race/step';
import type { Stores } from '../../stores/createStores';
import type { WristTap } from '../../types/companions';
import type { Devices } from '../../types/devices';
import type { NoticeService } from '../cues/noticeService';
import { createDisplay } from './display';
import { createActivityRefresh } from './liveActivity';
import { createNotificationRefresh } from './ongoingNotification';

const LOCK_SCREEN_EVERY_MS = 30_000;
const WATCH_EVERY_MS = 10_000;

/** The lock screen and the watch. The race never waits for either. */
export interface CompanionService {
  update: () => void;
  /** If the step holds a finish or a miss, the next update taps the wrist for it. */
  tapForVerdict: (step: Step) => void;
}

export function createCompanionService(
  devices: Devices,
  stores: Stores,
  notices: NoticeService,
): CompanionService {
  const { clock, lockScreen, watch } = devices;
  const launchedAt = clock.now();
  let sequence = 0;
  let verdict: { raceId: string; tap: WristTap } | null = null;

  function refreshWatch(): Promise<void> {
    const { live } = stores.race.getState();
    const verdictTap = verdict && verdict.raceId === live?.race.id ? verdict.tap : null;
    const state = wristState(live, verdictTap, stores.settings.getState(), clock.now());
    sequence += 1;
    return watch.send({ launchedAt, sequence, ...state });
  }

  const displays = [
    createDisplay(clock, stores, {
      name: 'the lock screen',
      everyMs: LOCK_SCREEN_EVERY_MS,
      refresh:
        lockScreen.kind === 'liveActivity'
          ? createActivityRefresh(lockScreen, devices, stores, notices)
          : createNotificationRefresh(lockScreen, devices, stores),
    }),
    createDisplay(clock, stores, {
      name: 'the watch',
      everyMs: WATCH_EVERY_MS,
      refresh: refreshWatch,
    }),
  ];

  return {
    update: () => displays.forEach((display) => display.update()),
    tapForVerdict({ live: { race }, cues }) {
      for (const { kind } of cues) {
        if (kind !== 'finish' && kind !== 'missed') continue;
        verdict = { raceId: race.id, tap: tapForVerdict(kind, race, clock.now()) };
      }
    },
  };
}
