import type { PlayedCueKind, TimedCueKind } from '../types/cues';
import type { EpochMs } from '../types/race';
import { stoppedShortAt } from './distance/stoppedShort';
import { activeYard, type LiveRace } from './liveRace';
import { isCheckingFinish } from './phase';
import { lastTimedCueBy, timedCuesAfter, type TimedCue } from './schedule';

const LATEST_PLAY_MS = 1000;
const STOPPED_SHORT_REPEAT_MS = 30_000;

export type Cue = TimedCue | { kind: Exclude<PlayedCueKind, TimedCueKind> };

export function isTimed(cue: Cue): cue is TimedCue {
  return 'at' in cue;
}

export function nextTimedCueAt({ race, cuedUntil }: LiveRace): EpochMs {
  return timedCuesAfter(race, cuedUntil)[0]?.at ?? Infinity;
}

/** The timed cue to play now, if any. An older one has been rung by its notification. */
export function timedCueToPlay({ race, cuedUntil }: LiveRace, now: EpochMs): TimedCue | null {
  const cue = lastTimedCueBy(race, race.endedAt ?? now);
  if (!cue || cue.at <= cuedUntil) return null;
  return now - cue.at <= LATEST_PLAY_MS ? cue : null;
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
