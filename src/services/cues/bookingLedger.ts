import { t } from '../../i18n';
import type { Backup } from '../../race/backupBells';
import { bookableByLocalTime } from '../../race/repeatedHour';
import type { Booking, Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { attempt } from '../attempt';

/** Remembers what the phone has booked, so that only differences are sent to it. */
export interface BookingLedger {
  /** Books, moves and cancels notifications until exactly these backups are pending. */
  match: (backups: Backup[], now: EpochMs) => void;
  /** When a notification meant for `at` would ring if booked now; null if it cannot be yet. */
  bookableAt: (at: EpochMs, now: EpochMs) => EpochMs | null;
  /** Makes the next `match` book everything again. */
  doubtAll: () => void;
}

interface Entry {
  at: EpochMs;
  utcOffsetMs: number;
  isInDoubt: boolean;
}

export function createBookingLedger({ clock, notifications }: Devices): BookingLedger {
  const entries = new Map<string, Entry>();

  function bookableAt(at: EpochMs, now: EpochMs): EpochMs | null {
    return notifications.firesByLocalTime ? bookableByLocalTime(at, now, clock.utcOffsetMs) : at;
  }

  function isBooked(id: string, at: EpochMs): boolean {
    const entry = entries.get(id);
    return entry?.at === at && entry.utcOffsetMs === clock.utcOffsetMs(at) && !entry.isInDoubt;
  }

  async function book(backup: Backup, at: EpochMs): Promise<void> {
    const entry = { at, utcOffsetMs: clock.utcOffsetMs(at), isInDoubt: false };
    entries.set(backup.id, entry);
    const isDone = await attempt(`book ${backup.id}`, () => notifications.book(worded(backup, at)));
    if (!isDone) entry.isInDoubt = true;
  }

  function match(backups: Backup[], now: EpochMs): void {
    const unwanted = new Map(entries);
    for (const backup of backups) {
      const at = bookableAt(backup.ringAt, now);
      if (at === null) continue;
      unwanted.delete(backup.id);
      if (!isBooked(backup.id, at)) void book(backup, at);
    }
    for (const [id, { at }] of unwanted) {
      entries.delete(id);
      // One that is due may be ringing at this moment.
      if (at > now) void attempt(`cancel ${id}`, () => notifications.cancel(id));
    }
  }

  function doubtAll(): void {
    for (const entry of entries.values()) entry.isInDoubt = true;
  }

  return { match, bookableAt, doubtAll };
}

function worded({ id, kind, yardNumber }: Backup, at: EpochMs): Booking {
  return {
    id,
    kind,
    at,
    title: t(`cues.notification.${kind}.title`),
    body: t(`cues.notification.${kind}.body`, { yard: yardNumber }),
  };
}
