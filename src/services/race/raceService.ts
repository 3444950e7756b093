import { closeLiveRace } from '../../db/liveRace';
import { deleteRace } from '../../db/races';
import { catchUp, nextCatchUpAt, resume } from '../../race/catchUp';
import {
  createLiveRace,
  hasEnded,
  startInOneMinute,
  type FirstBell,
  type LiveRace,
} from '../../race/liveRace';
import { firstBellAfter, oneMinuteAfter } from '../../race/schedule';
import { stepTo, type Step } from '../../race/step';
import { quitRace } from '../../race/verdict';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import type { EpochMs, Fix, Format } from '../../types/race';
import { createAlarm } from '../alarm';
import type { RaceEvents } from '../raceEvents';
import type { PermissionService } from '../setup/permissionService';
import type { Storage } from '../storage/storage';
import { createRaceRecorder, type RaceRecorder } from './raceRecorder';

export interface RaceService {
  /**
   * Resolves to whether a race is now under way: none starts without precise location. The first
   * bell is the next interval boundary of the local clock, unless one is given.
   */
  start: (format: Format, firstBellAt?: EpochMs) => Promise<boolean>;
  /** Takes up whatever a launch found stored, with any fixes that woke the app. */
  restore: (stored: LiveRace | null, fixes: Fix[]) => void;
  /** Brings the race up to now. Safe to repeat, and with no race. */
  catchUp: (fixes?: Fix[]) => void;
  /** Only before the first bell. */
  startInOneMinute: () => void;
  /** Before the first bell, this discards the race. */
  quit: () => void;
  /** Leaves Race over. */
  close: () => void;
}

interface Helpers {
  storage: Storage;
  permissions: PermissionService;
  events: RaceEvents;
}

export function createRaceService(
  { clock, phoneInfo }: Devices,
  stores: Stores,
  { storage, permissions, events }: Helpers,
): RaceService {
  const alarm = createAlarm(clock, catchUpNow);
  let recorder: RaceRecorder | undefined;

  /** Makes a step the race's state, in memory and on disk, and sets the next wake-up. */
  function keep(step: Step): void {
    if (hasEnded(step.live.race)) alarm.clear();
    else alarm.setFor(nextCatchUpAt(step.live, clock.now()));
    recorder?.record(step);
    stores.race.setState({ live: step.live });
  }

  function announce(step: Step): void {
    events.advanced(step);
    if (hasEnded(step.live.race)) events.ended(step.live.race);
  }

  function advance(step: Step): void {
    keep(step);
    announce(step);
  }

  function catchUpNow(fixes: Fix[] = []): void {
    const live = raceUnderWay(stores);
    if (!live) return;
    const now = clock.now();
    // A process that a notification started has no fixes to miss, and so raises no alert.
    const isIdle = stores.tracking.getState().status === 'off';
    advance(catchUp(isIdle ? { ...live, trackingSince: now } : live, fixes, now));
  }

  function firstBellOf(firstBellAt: EpochMs): FirstBell {
    return { firstBellAt, utcOffsetMs: clock.utcOffsetMs(firstBellAt) };
  }

  function discard({ race }: LiveRace): void {
    alarm.clear();
    void storage.saves.save((sql) => deleteRace(sql, race.id));
    stores.race.setState({ live: null });
    events.ended(null);
  }

  return {
    async start(format, firstBellAt) {
      const status = await permissions.refresh();
      if (raceUnderWay(stores)) return true;
      if (status?.location !== 'granted') return false;

      const now = clock.now();
      const bellAt = firstBellAt ?? firstBellAfter(now, format.intervalSec, clock.utcOffsetMs);
      const live = createLiveRace(phoneInfo.newId(), format, firstBellOf(bellAt), now);
      recorder = createRaceRecorder(storage, live);
      keep(stepTo(live));
      events.started(live.race);
      return true;
    },
    restore(stored, fixes) {
      if (!stored || hasEnded(stored.race)) {
        stores.race.setState({ live: stored });
        return events.foundNoRace();
      }
      const step = resume(stored, fixes, clock.now());
      recorder = createRaceRecorder(storage, stored);
      keep(step);
      events.resumed(fixes);
      announce(step);
    },
    catchUp: catchUpNow,
    startInOneMinute() {
      // The tap may come between a bell and its wake-up.
      catchUpNow();
      const live = raceUnderWay(stores);
      if (!live || live.yard) return;
      keep(stepTo(startInOneMinute(live, firstBellOf(oneMinuteAfter(clock.now())))));
      events.firstBellMoved();
    },
    quit() {
      catchUpNow();
      const live = raceUnderWay(stores);
      if (!live) return;
      if (live.yard) advance(stepTo(quitRace(live, clock.now())));
      else discard(live);
    },
    close() {
      const { live } = stores.race.getState();
      if (!live || !hasEnded(live.race)) return;
      void storage.saves.save(closeLiveRace);
      stores.race.setState({ live: null });
      events.closed();
    },
  };
}
