import type { Cancel, Clock } from '../types/devices';

type StartTimer = (delayMs: number, onElapsed: () => void) => Cancel;

/**
 * A timer counts elapsed time, but a bell is an instant on the wall clock, which the phone
 * corrects now and then. Waiting in short legs lets a wake-up follow those corrections.
 */
const LONGEST_LEG_MS = 10_000;

function nextLegMs(remainingMs: number): number {
  return Math.min(Math.max(Math.ceil(remainingMs), 0), LONGEST_LEG_MS);
}

export function createClock(startTimer: StartTimer): Clock {
  return {
    now: () => Date.now(),

    wakeAt(at, callback) {
      let cancelLeg = startLeg();

      function startLeg(): Cancel {
        return startTimer(nextLegMs(at - Date.now()), () => {
          if (Date.now() >= at) callback();
          else cancelLeg = startLeg();
        });
      }

      return () => cancelLeg();
    },

    // Subtracting from 0 keeps UTC's offset from being -0.
    utcOffsetMs: (at) => 0 - new Date(at).getTimezoneOffset() * 60_000,
  };
}
