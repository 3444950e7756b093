import type { Booking, Cancel, Clock, Notice, Notifications } from '../../src/types/devices';

interface Pending {
  booking: Booking;
  localTime: number;
  cancel: Cancel;
}

/** The system's scheduler. It outlives the app, and records what it was asked. */
export function createFakeNotifications(
  clock: Clock,
  firesByLocalTime: boolean,
  ring: (notice: Notice) => void,
) {
  const pending = new Map<string, Pending>();
  const bookedIds = new Set<string>();
  const cancelledIds = new Set<string>();
  const shown: Notice[] = [];
  const onScreen = new Map<string, Notice>();

  function display(notice: Notice): void {
    onScreen.set(notice.id, notice);
    ring(notice);
  }

  function remove(id: string): void {
    pending.get(id)?.cancel();
    pending.delete(id);
  }

  /** Like iOS: the first instant from now at which the local clock shows that time. */
  function firstInstantShowing(localTime: number): number {
    const byPresentOffset = localTime - clock.utcOffsetMs(clock.now());
    return localTime - clock.utcOffsetMs(byPresentOffset);
  }

  function schedule(booking: Booking, localTime: number): void {
    remove(booking.id);
    const at = firesByLocalTime ? firstInstantShowing(localTime) : booking.at;
    const cancel = clock.wakeAt(at, () => {
      pending.delete(booking.id);
      display(booking);
    });
    pending.set(booking.id, { booking, localTime, cancel });
  }

  const device: Notifications = {
    firesByLocalTime,
    async book(booking) {
      if (booking.at <= clock.now()) throw new Error('A trigger must be in the future.');
      bookedIds.add(booking.id);
      schedule(booking, booking.at + clock.utcOffsetMs(booking.at));
    },
    async cancel(id) {
      cancelledIds.add(id);
      remove(id);
    },
    pendingIds: async () => [...pending.keys()],
    async show(notice) {
      shown.push(notice);
      display(notice);
    },
    dismiss: async (ids) => ids.forEach((id) => onScreen.delete(id)),
    shownIds: async () => [...onScreen.keys()],
  };

  return {
    device,
    bookedIds,
    cancelledIds,
    shown,
    onScreen: () => [...onScreen.values()],
    /** As a force stop does on Android. */
    dropPending: () => [...pending.keys()].forEach(remove),
    pending: () => [...pending.values()].map(({ booking }) => booking),
    followZoneChange() {
      for (const { booking, localTime } of [...pending.values()]) schedule(booking, localTime);
    },
  };
}
