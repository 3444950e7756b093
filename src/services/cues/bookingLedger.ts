import type { BackupBell } from '../../race/backupBells';
import { bookableByLocalTime } from '../../race/repeatedHour';
import type { Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { createAlarm } from '../alarm';
import { attemptWithin } from '../attempt';
import { ANSWER_WITHIN_MS, createBookingSlot, type BookingSlot } from './bookingSlot';

const ASK_AGAIN_AFTER_MS = 20_000;

/** Remembers what the phone has booked, so that only differences are sent to it. */
export interface BookingLedger {
  /** Books, moves and cancels notifications until exactly these are pending. */
  match: (backups: BackupBell[], now: EpochMs) => void;
  /** When a notification meant for `at` would ring if booked now; null if it cannot be yet. */
  bookableAt: (at: EpochMs, now: EpochMs) => EpochMs | null;
  /** Makes the next `match` book everything again. */
  doubtAll: () => void;
  /** Whether the phone has refused a call that has not succeeded since. */
  isFailing: () => boolean;
  /** Cancels what an earlier process booked and this one does not want. */
  cancelLeftovers: () => Promise<void>;
}

export function createBookingLedger(devices: Devices): BookingLedger {
  const { clock, notifications } = devices;
  const slots = new Map<string, BookingSlot>();
  const askAgain = createAlarm(clock, () => void cancelLeftovers());

  function slotFor(id: string): BookingSlot {
    const slot = slots.get(id) ?? createBookingSlot(devices, id);
    slots.set(id, slot);
    return slot;
  }

  function bookableAt(at: EpochMs, now: EpochMs): EpochMs | null {
    return notifications.firesByLocalTime ? bookableByLocalTime(at, now, clock.utcOffsetMs) : at;
  }

  function match(backups: BackupBell[], now: EpochMs): void {
    const unwanted = new Map(slots);
    for (const backup of backups) {
      const ringAt = bookableAt(backup.ringAt, now);
      if (ringAt === null) continue;
      unwanted.delete(backup.id);
      slotFor(backup.id).want({ ...backup, ringAt });
    }
    for (const [id, slot] of unwanted) {
      slot.want(null);
      if (slot.isEmpty()) slots.delete(id);
    }
  }

  async function cancelLeftovers(): Promise<void> {
    const isDone = await attemptWithin(clock, ANSWER_WITHIN_MS, 'list the bookings', async () => {
      const ids = await notifications.pendingIds();
      for (const id of ids) if (!slots.has(id)) slotFor(id).want(null);
    });
    if (!isDone) askAgain.setFor(clock.now() + ASK_AGAIN_AFTER_MS);
  }

  return {
    match,
    bookableAt,
    doubtAll: () => slots.forEach((slot) => slot.doubt()),
    isFailing: () => [...slots.values()].some((slot) => slot.isFailing()),
    cancelLeftovers,
  };
}
