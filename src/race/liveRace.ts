import type { EpochMs, Fix, Format, Race, Run, Yard } from '../types/race';
import { ODOMETER_AT_BELL, type Odometer } from './distance/odometer';
import { bellAt, oneMinuteAfter } from './schedule';

/** What a race under way remembers beyond its records. It is stored, so a resume is exact. */
export interface Progress {
  createdAt: EpochMs;
  odometer: Odometer;
  /** The rest's latest good position. */
  restFix: Fix | null;
  lastUsableFixAt: EpochMs | null;
  /** Timed cues up to this instant are over, even if the clock steps back. */
  cuedUntil: EpochMs;
  lastStoppedShortCueAt: EpochMs | null;
}

export interface LiveRace extends Progress {
  race: Race;
  /** The latest yard; null before the first bell. */
  yard: Yard | null;
}

export function createLiveRace(
  id: string,
  format: Format,
  firstBellAt: EpochMs,
  now: EpochMs,
): LiveRace {
  return {
    race: {
      id,
      formatSnapshot: format,
      firstBellAt,
      state: 'corral',
      endedAt: null,
      endReason: null,
      yardsCompleted: 0,
      totalDistanceM: 0,
      healthSavedAt: null,
    },
    yard: null,
    createdAt: now,
    odometer: ODOMETER_AT_BELL,
    restFix: null,
    lastUsableFixAt: null,
    cuedUntil: now,
    lastStoppedShortCueAt: null,
  };
}

export function startInOneMinute(live: LiveRace, now: EpochMs): LiveRace {
  // The one-minute whistle may fall on this very instant, and is still to come.
  return { ...live, race: { ...live.race, firstBellAt: oneMinuteAfter(now) }, cuedUntil: now - 1 };
}

export function hasEnded(race: Race): race is Run {
  return race.endedAt !== null;
}

export function isUnderWay(live: LiveRace | null): boolean {
  return live !== null && !hasEnded(live.race);
}

export function activeYard({ yard }: LiveRace): Yard | null {
  return yard?.status === 'active' ? yard : null;
}

/** The cutoff while the runner is out, and the next start while they rest. */
export function nextBellAt({ race, yard }: LiveRace): EpochMs {
  return bellAt(race, (yard?.index ?? 0) + 1);
}

export function metresCovered({ yard }: LiveRace): number {
  return yard?.distanceM ?? 0;
}

export function metresToGo(live: LiveRace): number {
  return live.race.formatSnapshot.yardDistanceM - metresCovered(live);
}
