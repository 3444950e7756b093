import { ALERT_CUE_KINDS, type AlertCueKind, type PlayedCueKind } from '../types/cues';
import type { EpochMs, Yard } from '../types/race';
import { CUE_SOUNDS } from '../utils/cueSounds';
import type { LiveRace } from './liveRace';
import { lastTimedCueBy, timedCuesAfter, type TimedCue } from './schedule';

const LATEST_PLAY_MS = 1000;

type AlertCue = { kind: AlertCueKind };

export type Cue =
  | TimedCue
  | AlertCue
  | { kind: 'finish'; yard: Yard }
  | { kind: 'turnaround' | 'missed' | 'gpsBack' };

export function isTimed(cue: Cue): cue is TimedCue {
  return 'at' in cue;
}

export function isAlertCue(cue: Cue): cue is AlertCue {
  return ALERT_CUE_KINDS.some((kind) => kind === cue.kind);
}

export function nextTimedCue({ race, cuedUntil }: LiveRace): TimedCue | undefined {
  return timedCuesAfter(race, cuedUntil)[0];
}

export function nextTimedCueAt(live: LiveRace): EpochMs {
  return nextTimedCue(live)?.at ?? Infinity;
}

/** The timed cue to play now, if any. An older one has been rung by its notification. */
export function timedCueToPlay({ race }: LiveRace, now: EpochMs): TimedCue | null {
  const cue = lastTimedCueBy(race, race.endedAt ?? now);
  return cue && now - cue.at <= LATEST_PLAY_MS ? cue : null;
}

/** The first instant, from a given one, at which a whole sound fits between the timed cues. */
export function firstGapFor(kind: PlayedCueKind, live: LiveRace | null, from: EpochMs): EpochMs {
  let startAt = from;
  for (const timed of live ? timedCuesAfter(live.race, live.cuedUntil) : []) {
    if (startAt + CUE_SOUNDS[kind].lengthMs <= timed.at) break;
    startAt = Math.max(startAt, timed.at + CUE_SOUNDS[timed.kind].lengthMs);
  }
  return startAt;
}
