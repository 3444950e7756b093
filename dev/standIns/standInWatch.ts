import type { Face, Glance, Watch, WristTap, WristUpdate } from '../../src/types/companions';
import type { EpochMs } from '../../src/types/race';

/** The face that a watch or a lock screen has come to by itself at an instant. */
export function faceAt({ current, afterBell }: Glance, now: EpochMs): Face {
  return afterBell && now >= (current.countdownTo ?? Infinity) ? afterBell : current;
}

/** A watch with its link. Out of reach, only the latest update waits for it. */
export function createStandInWatch(onReceive: (update: WristUpdate) => void) {
  const playedIds = new Set<string>();
  let isReachable = true;
  let sent: WristUpdate | null = null;
  let received: WristUpdate | null = null;

  function deliver(): void {
    if (!isReachable || !sent || sent === received) return;
    received = sent;
    onReceive(received);
  }

  const device: Watch = {
    async send(update) {
      sent = update;
      deliver();
    },
  };

  return {
    device,
    setReachable(reachable: boolean) {
      isReachable = reachable;
      deliver();
    },
    /** Null is the screen for no race. */
    faceAt: (now: EpochMs) => (received?.glance ? faceAt(received.glance, now) : null),
    /** Plays the taps that are due, and returns their kinds. */
    tick(now: EpochMs): WristTap['kind'][] {
      const due = (received?.taps ?? []).filter(
        ({ id, at, staleAt }) => at <= now && now < staleAt && !playedIds.has(id),
      );
      for (const { id } of due) playedIds.add(id);
      return due.map(({ kind }) => kind);
    },
  };
}
