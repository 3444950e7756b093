import { t } from '../../i18n';
import type { BackupBell } from '../../race/backupBells';
import type { Booking, Devices } from '../../types/devices';
import { createAlarm } from '../alarm';
import { attemptWithin } from '../attempt';

export const ANSWER_WITHIN_MS = 5000;
/** The first retry comes in time to cancel a cue that has just played. */
const RETRY_AFTER_MS = [500, 5000, 30_000, 60_000];
const SLOWEST_RETRY_MS = 120_000;

/** One notification id. It makes one call at a time, and waits for no other id. */
export interface BookingSlot {
  /** Books, moves or cancels, and tries again until the phone agrees. Safe to repeat. */
  want: (backup: BackupBell | null) => void;
  /** The phone may have dropped the booking, so the next `want` makes it again. */
  doubt: () => void;
  isFailing: () => boolean;
  /** Nothing is wanted, booked or awaited. */
  isEmpty: () => boolean;
}

export function createBookingSlot({ clock, notifications }: Devices, id: string): BookingSlot {
  const retry = createAlarm(clock, sendAgain);
  let wanted: BackupBell | null = null;
  let lastSent: string | null = null;
  let latestRingAt = Infinity;
  let isSending = false;
  let unansweredCalls = 0;
  let failures = 0;

  /** iOS books by local time, so after a change of zone the same instant is another booking. */
  function describe(backup: BackupBell | null): string {
    return backup ? `${backup.ringAt} at UTC+${clock.utcOffsetMs(backup.ringAt)}` : 'nothing';
  }

  /** One that is due needs no cancel, and may be ringing at this moment. */
  function isSpent(): boolean {
    return !wanted && latestRingAt <= clock.now();
  }

  async function book(backup: BackupBell): Promise<void> {
    try {
      await notifications.book(worded(backup));
    } catch (error) {
      // A refused move leaves the old booking, which would say that a live app has died.
      if (backup.kind === 'trackingStopped') await notifications.cancel(id);
      throw error;
    }
  }

  async function call(backup: BackupBell | null): Promise<void> {
    unansweredCalls += 1;
    try {
      await (backup ? book(backup) : notifications.cancel(id));
    } finally {
      unansweredCalls -= 1;
    }
    latestRingAt = backup?.ringAt ?? -Infinity;
    // A call that answers after it was given up on may have undone a later one.
    if (!isSending || lastSent !== describe(backup)) sendAgain();
  }

  async function sendIfChanged(): Promise<void> {
    if (isSending || isSpent() || lastSent === describe(wanted)) return;
    const backup = wanted;
    lastSent = describe(backup);
    if (backup) latestRingAt = backup.ringAt;
    retry.clear();

    isSending = true;
    const isDone = await attemptWithin(clock, ANSWER_WITHIN_MS, `update ${id}`, () => call(backup));
    isSending = false;

    if (!isDone) retry.setFor(clock.now() + (RETRY_AFTER_MS[failures] ?? SLOWEST_RETRY_MS));
    failures = isDone ? 0 : failures + 1;
    await sendIfChanged();
  }

  function sendAgain(): void {
    lastSent = null;
    void sendIfChanged();
  }

  return {
    want(backup) {
      wanted = backup;
      void sendIfChanged();
    },
    doubt: () => void (lastSent = null),
    isFailing: () => wanted !== null && failures > 0,
    isEmpty: () => isSpent() && unansweredCalls === 0,
  };
}

function worded({ id, kind, yardNumber: yard, cueAt, ringAt }: BackupBell): Booking {
  const { title, body, advice } = t(`cues.notification.${kind}`, { returnObjects: true, yard });
  // Only a live app moves a notification off its cue's instant.
  const isAppAlive = ringAt > cueAt;
  return { id, kind, at: ringAt, title, body: isAppAlive ? body : `${body} ${advice}` };
}
