import { TIMED_CUE_KINDS, type TimedCueKind } from '../types/cues';
import type { EpochMs, Race } from '../types/race';
import { MINUTE_MS } from '../utils/time';
import { currentYardNumber, type LiveRace } from './liveRace';
import { timedCuesAfter, type TimedCue } from './schedule';

const TRACKING_STOPPED_RINGS = 10;

/** A notification that rings a cue if the app does not. */
export interface BackupBell {
  id: string;
  kind: TimedCueKind | 'trackingStopped';
  yardNumber: number;
  cueAt: EpochMs;
  ringAt: EpochMs;
}

export function backupId({ kind, yardNumber }: TimedCue): string {
  return `${kind}-${yardNumber}`;
}

export function isTimedCueId(id: string): boolean {
  return TIMED_CUE_KINDS.some((kind) => id.startsWith(kind));
}

export function isTrackingStoppedId(id: string): boolean {
  return id.startsWith('trackingStopped');
}

/** The cues of the next two bells. */
export function timedCueBackups({ race, cuedUntil }: LiveRace, now: EpochMs): BackupBell[] {
  return timedCuesAfter(race, Math.max(cuedUntil, now)).map((cue) => ({
    id: backupId(cue),
    kind: cue.kind,
    yardNumber: cue.yardNumber,
    cueAt: cue.at,
    ringAt: cue.at,
  }));
}

/**
 * "Tracking stopped", every minute from 60 to 120 s ahead. The ids go round, so a live app keeps
 * them all ahead with one booking a minute, which moves the earliest to the end.
 */
export function trackingStoppedBackups(race: Race, now: EpochMs): BackupBell[] {
  const firstAt = nextRenewalAt(race, now) + MINUTE_MS;
  const yardNumber = currentYardNumber(race);
  return Array.from({ length: TRACKING_STOPPED_RINGS }, (_, minutes) => {
    const ringAt = firstAt + minutes * MINUTE_MS;
    const id = `trackingStopped-${Math.floor(ringAt / MINUTE_MS) % TRACKING_STOPPED_RINGS}`;
    return { id, kind: 'trackingStopped', yardNumber, cueAt: ringAt, ringAt };
  });
}

/** Each minute, half a minute off the whistles and bells, so that the alert drowns none of them. */
export function nextRenewalAt(race: Race, now: EpochMs): EpochMs {
  const origin = race.firstBellAt + MINUTE_MS / 2;
  const lastRenewalAt = origin + Math.floor((now - origin) / MINUTE_MS) * MINUTE_MS;
  return lastRenewalAt + MINUTE_MS;
}
