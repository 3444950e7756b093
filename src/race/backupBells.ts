import type { BookedCueKind } from '../types/cues';
import type { EpochMs, Race } from '../types/race';
import { currentYardNumber, type LiveRace } from './liveRace';
import { timedCuesAfter, type TimedCue } from './schedule';

export const WATCHDOG_ID = 'trackingStopped';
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

/** The cues of the next two bells. */
export function cueBackups({ race, cuedUntil }: LiveRace, now: EpochMs): Backup[] {
  return timedCuesAfter(race, Math.max(cuedUntil, now)).map((cue) => ({
    id: backupId(cue),
    kind: cue.kind,
    yardNumber: cue.yardNumber,
    cueAt: cue.at,
    ringAt: cue.at,
  }));
}

/** "Tracking stopped", 90 to 120 s ahead. It rings only if the app fails to renew it. */
export function watchdogBackup(race: Race, now: EpochMs): Backup {
  const ringAt = lastRenewalAt(race, now) + WATCHDOG_AHEAD_MS;
  const yardNumber = currentYardNumber(race);
  return { id: WATCHDOG_ID, kind: 'trackingStopped', yardNumber, cueAt: ringAt, ringAt };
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
