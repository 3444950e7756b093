import {
  backupId,
  isTimedCueId,
  isTrackingStoppedId,
  nextRenewalAt,
  timedCueBackups,
  trackingStoppedBackups,
  type BackupBell,
} from '../../race/backupBells';
import { nextTimedCueAt } from '../../race/cues';
import type { LiveRace } from '../../race/liveRace';
import { canNotificationsRing } from '../../race/readiness';
import { timedCuesAfter, type TimedCue } from '../../race/schedule';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import { isTracking } from '../../stores/trackingStore';
import type { Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { createAlarm } from '../alarm';
import { attempt } from '../attempt';
import { createBookingLedger } from './bookingLedger';

/** Time for a late wake-up and a slow booking, at half a second each, and some to spare. */
const TAKE_OVER_BEFORE_MS = 1500;
const WAIT_FOR_PLAYBACK_MS = 2000;
const STILL_RINGING_MS = 10_000;
const NOTICE_ZONE_CHANGE_WITHIN_MS = 10_000;

/**
 * Keeps a notification booked for each coming cue, so that a dead app rings on the second.
 * Just before a cue, a live app takes it over by moving its notification 2 s later.
 */
export interface BackupBellService {
  update: () => void;
  /** Costs next to nothing between the instants at which a booking can change. */
  updateIfDue: () => void;
  /** Cancels the notification of a cue that the runner has heard. */
  confirmHeard: (cue: TimedCue) => void;
  /** True where the phone may mute the app unseen, and a notification is the surer way to ring. */
  ringInPlaceOfApp: () => boolean;
  /** Books everything anew: a permission that was missing may have been granted. */
  bookAgain: () => void;
  /** Takes those that have rung, and are no longer true, off the screen. */
  dismissRung: () => void;
  /** After a race. Only a cue that has just failed to play still rings. */
  clear: () => void;
}

export function createBackupBellService(devices: Devices, stores: Stores): BackupBellService {
  const { clock, notifications, sounds } = devices;
  const ledger = createBookingLedger(devices);
  const alarm = createAlarm(clock, update);
  let backups: BackupBell[] = [];
  let upToDate = { from: 0, until: 0 };

  function ringInPlaceOfApp(): boolean {
    const mayBeMuted =
      sounds.needsForegroundStart &&
      stores.tracking.getState().status !== 'startedInForeground' &&
      !stores.foreground.getState().inForeground;
    const { status } = stores.permissions.getState();
    return mayBeMuted && (!status || canNotificationsRing(status)) && !ledger.isFailing();
  }

  function backupsAhead(live: LiveRace, now: EpochMs): BackupBell[] {
    // On Android a ringing notification starts a process that tracks nothing. It must leave
    // "Tracking stopped" as it is booked.
    if (stores.tracking.getState().status === 'off') return timedCueBackups(live, now);
    return [...timedCueBackups(live, now), ...trackingStoppedBackups(live.race, now)];
  }

  function takeOverAt({ cueAt }: BackupBell, now: EpochMs): EpochMs {
    return (ledger.bookableAt(cueAt, now) ?? cueAt) - TAKE_OVER_BEFORE_MS;
  }

  function takeOverIfDue(backup: BackupBell, now: EpochMs): BackupBell {
    if (now < takeOverAt(backup, now) || ringInPlaceOfApp()) return backup;
    return { ...backup, ringAt: backup.cueAt + WAIT_FOR_PLAYBACK_MS };
  }

  function update(): void {
    const now = clock.now();
    const live = raceUnderWay(stores);
    const ahead = live ? backupsAhead(live, now) : [];
    const unconfirmed = backups
      .filter(({ cueAt, ringAt }) => cueAt <= now && now < ringAt)
      // "Start in 1 minute" gives a cue a new instant.
      .filter(({ id }) => !ahead.some((backup) => backup.id === id));
    backups = [...unconfirmed, ...ahead.map((backup) => takeOverIfDue(backup, now))];
    ledger.match(backups, now);

    if (!live) return alarm.clear();
    const takeOvers = ahead.map((backup) => takeOverAt(backup, now)).filter((at) => at > now);
    const nextAt = Math.min(nextRenewalAt(live.race, now), ...takeOvers);
    alarm.setFor(nextAt);
    const until = Math.min(nextAt, nextTimedCueAt(live), now + NOTICE_ZONE_CHANGE_WITHIN_MS);
    upToDate = { from: now, until };
  }

  function isOutdated(id: string): boolean {
    if (isTrackingStoppedId(id))
      return !raceUnderWay(stores) || isTracking(stores.tracking.getState());
    return isTimedCueId(id) && !mayBeRinging(id);
  }

  /** Dismissing a notification cuts its sound short. */
  function mayBeRinging(id: string): boolean {
    const { live } = stores.race.getState();
    const now = clock.now();
    const sinceJustNow = live ? timedCuesAfter(live.race, now - STILL_RINGING_MS) : [];
    return sinceJustNow.some((cue) => backupId(cue) === id);
  }

  function dismissRung(): void {
    void attempt('dismiss old cues', async () => {
      const outdatedIds = (await notifications.shownIds()).filter(isOutdated);
      if (outdatedIds.length > 0) await notifications.dismiss(outdatedIds);
    });
  }

  return {
    update,
    updateIfDue() {
      const now = clock.now();
      if (now < upToDate.from || now >= upToDate.until) update();
    },
    confirmHeard(cue) {
      backups = backups.filter(({ id }) => id !== backupId(cue));
      update();
    },
    ringInPlaceOfApp,
    bookAgain() {
      ledger.doubtAll();
      update();
    },
    dismissRung,
    clear() {
      update();
      void ledger.cancelLeftovers();
      dismissRung();
    },
  };
}
