import {
  backupId,
  cueBackups,
  nextRenewalAt,
  WATCHDOG_ID,
  watchdogBackup,
  type Backup,
} from '../../race/backupBells';
import type { LiveRace } from '../../race/liveRace';
import type { TimedCue } from '../../race/schedule';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { createAlarm } from '../alarm';
import { attempt } from '../attempt';
import { createBookingLedger } from './bookingLedger';
import { isTracking } from '../../stores/trackingStore';

const TAKE_OVER_BEFORE_MS = 900;
const WAIT_FOR_PLAYBACK_MS = 2000;

/**
 * Keeps a notification booked for each coming cue, so that a dead app rings on the second.
 * Just before a cue, a live app takes it over by moving its notification 2 s later.
 */
export interface BackupBellService {
  update: () => void;
  /** Also cancels what an earlier process booked. */
  clear: () => void;
  /** Cancels the notification of a cue that the app has played. */
  confirmPlayed: (cue: TimedCue) => void;
  /** Books everything anew: a permission that was missing may have been granted. */
  bookAgain: () => void;
}

export function createBackupBellService(devices: Devices, stores: Stores): BackupBellService {
  const ledger = createBookingLedger(devices);
  const alarm = createAlarm(devices.clock, update);
  let backups: Backup[] = [];

  function backupsAhead(live: LiveRace, now: EpochMs): Backup[] {
    // On Android a ringing notification starts a process that tracks nothing. It must neither
    // put "Tracking stopped" off nor book it a second time.
    if (!isTracking(stores.tracking.getState())) return cueBackups(live, now);
    return [...cueBackups(live, now), watchdogBackup(live.race, now)];
  }

  function takeOverAt({ cueAt }: Backup, now: EpochMs): EpochMs {
    const mayBeMuted =
      devices.sounds.needsForegroundStart &&
      stores.tracking.getState().status !== 'startedInForeground';
    if (mayBeMuted) return Infinity;
    return (ledger.bookableAt(cueAt, now) ?? cueAt) - TAKE_OVER_BEFORE_MS;
  }

  function takeOverIfDue(backup: Backup, now: EpochMs): Backup {
    if (now < takeOverAt(backup, now)) return backup;
    return { ...backup, ringAt: backup.cueAt + WAIT_FOR_PLAYBACK_MS };
  }

  function update(): void {
    const now = devices.clock.now();
    const live = raceUnderWay(stores);
    const ahead = live ? backupsAhead(live, now) : [];
    const unconfirmed = backups
      .filter(({ cueAt, ringAt }) => cueAt <= now && now < ringAt)
      // "Start in 1 minute" gives a cue a new instant.
      .filter(({ id }) => !ahead.some((backup) => backup.id === id));
    backups = [...unconfirmed, ...ahead.map((backup) => takeOverIfDue(backup, now))];
    ledger.match(backups, now);

    const takeOvers = ahead.map((backup) => takeOverAt(backup, now)).filter((at) => at > now);
    if (!live) alarm.clear();
    else alarm.setFor(Math.min(nextRenewalAt(live.race, now), ...takeOvers));
  }

  return {
    update,
    clear() {
      update();
      const { cancel, cancelAll } = devices.notifications;
      void attempt(
        'clear notifications',
        backups.length > 0 ? () => cancel(WATCHDOG_ID) : cancelAll,
      );
    },
    confirmPlayed(cue) {
      backups = backups.filter(({ id }) => id !== backupId(cue));
      update();
    },
    bookAgain() {
      ledger.doubtAll();
      update();
    },
  };
}
