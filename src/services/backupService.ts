import { backupId, cueBackups, nextRenewalAt, watchdogBackup, type Backup } from '../race/backups';
import { hasEnded, type LiveRace } from '../race/liveRace';
import type { TimedCue } from '../race/schedule';
import type { Stores } from '../stores/createStores';
import type { Devices } from '../types/devices';
import type { EpochMs } from '../types/race';
import { createAlarm } from './alarm';
import { createBookingLedger } from './bookingLedger';

const TAKE_OVER_BEFORE_MS = 900;
const WAIT_FOR_PLAYBACK_MS = 2000;

/**
 * Keeps a notification booked for each coming cue, so that a dead app rings on the second.
 * Just before a cue, a live app takes it over by moving its notification 2 s later.
 */
export interface BackupService {
  /** Cancels the notification of a cue that the app has played. */
  confirmPlayed: (cue: TimedCue) => void;
  /** Books everything anew: a permission that was missing may have been granted. */
  bookAgain: () => void;
}

export function createBackupService(devices: Devices, stores: Stores): BackupService {
  const ledger = createBookingLedger(devices);
  const alarm = createAlarm(devices.clock, update);
  let backups: Backup[] = [];

  function backupsAhead(live: LiveRace, now: EpochMs): Backup[] {
    // On Android a ringing notification starts a process that tracks nothing. It must neither
    // put "Tracking stopped" off nor book it a second time.
    if (stores.app.getState().tracking === 'off') return cueBackups(live, now);
    return [...cueBackups(live, now), watchdogBackup(live.race, now)];
  }

  function takeOverAt({ cueAt }: Backup, now: EpochMs): EpochMs {
    // Android may silently mute an app whose tracking was not started in the foreground.
    if (stores.app.getState().tracking !== 'startedInForeground') return Infinity;
    return (ledger.bookableAt(cueAt, now) ?? cueAt) - TAKE_OVER_BEFORE_MS;
  }

  function takeOverIfDue(backup: Backup, now: EpochMs): Backup {
    if (now < takeOverAt(backup, now)) return backup;
    return { ...backup, ringAt: backup.cueAt + WAIT_FOR_PLAYBACK_MS };
  }

  function update(): void {
    const now = devices.clock.now();
    const { live } = stores.race.getState();
    const ahead = live && !hasEnded(live.race) ? backupsAhead(live, now) : [];
    const unconfirmed = backups.filter(({ cueAt, ringAt }) => cueAt <= now && now < ringAt);
    backups = [...unconfirmed, ...ahead.map((backup) => takeOverIfDue(backup, now))];
    ledger.match(backups, now);

    const takeOvers = ahead.map((backup) => takeOverAt(backup, now)).filter((at) => at > now);
    if (!live || ahead.length === 0) alarm.clear();
    else alarm.setFor(Math.min(nextRenewalAt(live.race, now), ...takeOvers));
  }

  stores.race.subscribe(update);
  stores.app.subscribe(update);

  return {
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
