import type { EpochMs, Format, Race, Run, Yard } from '../types/race';
import { MINUTE_MS } from '../utils/time';
import type { Alert } from './alerts';
import { TRUE_CLOCK, type FixClock } from './distance/fixClock';
import { ODOMETER_AT_BELL, type Odometer } from './distance/odometer';
import { NOWHERE_YET, type Whereabouts } from './distance/whereabouts';

export interface AlertMemory {
  current: { name: Alert; since: EpochMs } | null;
  /** When each was last told in this yard. */
  toldAt: Partial<Record<Alert, EpochMs>>;
}

export const NO_ALERTS: AlertMemory = { current: null, toldAt: {} };

/** What a race under way remembers beyond its records. It is stored, so a resume is exact. */
export interface RaceMemory {
  createdAt: EpochMs;
  fixClock: FixClock;
  whereabouts: Whereabouts;
  odometer: Odometer;
  lastUsableFixAt: EpochMs | null;
  /** Timed cues up to this instant are over, even if the clock steps back. */
  cuedUntil: EpochMs;
  /** Since when the present process could have had fixes. */
  trackingSince: EpochMs;
  alerts: AlertMemory;
  /** How far into its yard the latest "Turn around" was said. */
  turnaroundAtM: number;
}

export interface LiveRace extends RaceMemory {
  race: Race;
  /** The latest yard; null before the first bell. */
  yard: Yard | null;
}

export type FirstBell = Pick<Race, 'firstBellAt' | 'utcOffsetMs'>;

export function createLiveRace(
  id: string,
  format: Format,
  firstBell: FirstBell,
  now: EpochMs,
): LiveRace {
  return {
    race: {
      id,
      formatSnapshot: format,
      ...firstBell,
      state: 'corral',
      endedAt: null,
      endReason: null,
      yardsCompleted: 0,
      totalDistanceM: 0,
      healthSavedAt: null,
    },
    yard: null,
    createdAt: now,
    fixClock: TRUE_CLOCK,
    whereabouts: NOWHERE_YET,
    odometer: ODOMETER_AT_BELL,
    lastUsableFixAt: null,
    cuedUntil: now,
    trackingSince: now,
    alerts: NO_ALERTS,
    turnaroundAtM: 0,
  };
}

export function startInOneMinute(live: LiveRace, firstBell: FirstBell): LiveRace {
  // The whistles up to the two-minute one are skipped. The one-minute whistle may be due right now.
  const cuedUntil = firstBell.firstBellAt - 2 * MINUTE_MS;
  return { ...live, race: { ...live.race, ...firstBell }, cuedUntil };
}

export function hasEnded(race: Race): race is Run {
  return race.endedAt !== null;
}

export function isRaceUnderWay(live: LiveRace | null): boolean {
  return live !== null && !hasEnded(live.race);
}

/** The yard that the runner is out on or, in the corral, the one that comes next. */
export function currentYardNumber(race: Race): number {
  return race.yardsCompleted + 1;
}

export function activeYard({ yard }: LiveRace): Yard | null {
  return yard?.status === 'active' ? yard : null;
}

/** The cutoff while the runner is out, and the next start while they rest. */
export function nextBellAt({ race, yard }: LiveRace): EpochMs {
  return yard?.cutoffAt ?? race.firstBellAt;
}

export function metresCovered({ yard }: LiveRace): number {
  return yard?.distanceM ?? 0;
}

export function metresToGo(live: LiveRace): number {
  return live.race.formatSnapshot.yardDistanceM - metresCovered(live);
}

/** From its bell to its finish. Null unless the yard is done. */
export function finishTimeMs({ startAt, finishedAt }: Yard): number | null {
  return finishedAt === null ? null : finishedAt - startAt;
}
