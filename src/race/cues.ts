import type { PlayedCueKind, TimedCueKind } from '../types/cues';
import type { EpochMs } from '../types/race';
import { stoppedShortAt } from './distance/stoppedShort';
import { activeYard, type LiveRace } from './liveRace';
import { timedCuesAfter, type TimedCue } from './schedule';

const LATEST_PLAY_MS = 1000;
const STOPPED_SHORT_REPEAT_MS = 30_000;
const TURNAROUND_SHOWN_M = 100;

export type Cue = TimedCue | { kind: Exclude<PlayedCueKind, TimedCueKind> };

export function isTimed(cue: Cue): cue is TimedCue {
  return 'at' in cue;
}

export function nextTimedCueAt({ race, cuedUntil }: LiveRace): EpochMs {
  return timedCuesAfter(race, cuedUntil)[0]?.at ?? Infinity;
}

/** The timed cue to play now, if any. An older one has been rung by its notification. */
export function timedCueToPlay({ race, cuedUntil }: LiveRace, now: EpochMs): TimedCue | null {
  const [cue] = timedCuesAfter(race, Math.max(cuedUntil, now - LATEST_PLAY_MS - 1));
  return cue && cue.at <= (race.endedAt ?? now) ? cue : null;
}

/** When to say "Not finished" next, if the runner makes no progress until then. */
export function nextStoppedShortCueAt(live: LiveRace): EpochMs {
  const firstAt = stoppedShortSince(live);
  const lastAt = live.lastStoppedShortCueAt ?? -Infinity;
  return lastAt >= firstAt ? lastAt + STOPPED_SHORT_REPEAT_MS : firstAt;
}

/** Whether the runner has heard "Not finished" and has not moved on since. */
export function isStoppedShort(live: LiveRace): boolean {
  return (live.lastStoppedShortCueAt ?? -Infinity) >= stoppedShortSince(live);
}

function stoppedShortSince(live: LiveRace): EpochMs {
  if (!activeYard(live) || isCheckingFinish(live)) return Infinity;
  return stoppedShortAt(live.odometer, live.race.formatSnapshot.yardDistanceM) ?? Infinity;
}

/** Whether the cutoff's bell has rung, and the verdict waits for late fixes. */
export function isCheckingFinish(live: LiveRace): boolean {
  const yard = activeYard(live);
  return yard !== null && live.cuedUntil >= yard.cutoffAt;
}

/** Whether "Turn around" was prompted within the last stretch. */
export function isAtTurnaround(live: LiveRace): boolean {
  const yard = activeYard(live);
  if (!yard?.turnaroundPrompted) return false;
  const halfM = live.race.formatSnapshot.yardDistanceM / 2;
  return yard.distanceM - halfM < Math.min(TURNAROUND_SHOWN_M, halfM / 2);
}
