import type { BookedCueKind } from '../types/cues';
import type { EpochMs, Race } from '../types/race';
import type { LiveRace } from './liveRace';
import { timedCuesAfter, type TimedCue } from './schedule';

const WATCHDOG_RENEWAL_MS = 30_000;
const WATCHDOG_AHEAD_MS = 120_000;

/** A notification that rings a cue if the app does not. */
export interface Backup {
  id: string;
  kind: BookedCueKind;
  yardNumber: number;
  cueAt: EpochMs;
  ringAt: EpochMs;
}

export function backupId({ kind, yardNumber }: TimedCue): string {
  return `${kind}-${yardNumber}`;
}

/** What must ring if the app dies now: two bells' cues, and "Tracking stopped" in 90 to 120 s. */
export function backupsAhead({ race, cuedUntil }: LiveRace, now: EpochMs): Backup[] {
  const cues = timedCuesAfter(race, Math.max(cuedUntil, now)).map((cue) => ({
    id: backupId(cue),
    kind: cue.kind,
    yardNumber: cue.yardNumber,
    cueAt: cue.at,
    ringAt: cue.at,
  }));
  const ringAt = lastRenewalAt(race, now) + WATCHDOG_AHEAD_MS;
  const watchdog: Backup = {
    id: 'trackingStopped',
    kind: 'trackingStopped',
    yardNumber: race.yardsCompleted + 1,
    cueAt: ringAt,
    ringAt,
  };
  return [...cues, watchdog];
}

/** When a live app next pushes "Tracking stopped" further ahead. */
export function nextRenewalAt(race: Race, now: EpochMs): EpochMs {
  return lastRenewalAt(race, now) + WATCHDOG_RENEWAL_MS;
}

/** Renewals fall 15 s off the whistles and bells, so that the alert never drowns one of them. */
function lastRenewalAt(race: Race, now: EpochMs): EpochMs {
  const origin = race.firstBellAt + WATCHDOG_RENEWAL_MS / 2;
  return origin + Math.floor((now - origin) / WATCHDOG_RENEWAL_MS) * WATCHDOG_RENEWAL_MS;
}
