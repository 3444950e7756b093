import type { EpochMs, Race, Run, Yard } from '../types/race';
import { currentYardNumber } from './liveRace';
import { bellAt } from './schedule';

/** From the first bell, rests included. */
export function elapsedMs(race: Race, now: EpochMs): number {
  return Math.max(0, now - race.firstBellAt);
}

export function totalTimeMs(run: Run): number {
  return elapsedMs(run, run.endedAt);
}

export function completedDistanceM(race: Race): number {
  return race.yardsCompleted * race.formatSnapshot.yardDistanceM;
}

/** The end of a yard with its rest: the next bell, or the quit. */
export function yardEndAt(run: Run, yard: Yard): EpochMs {
  return Math.min(yard.cutoffAt, run.endedAt);
}

/** When the runner stopped running: at the finish, or else when the distance last grew. */
export function yardStopAt(run: Run, yard: Yard, route: { t: EpochMs }[]): EpochMs {
  const lastStep = yard.distanceM > 0 ? route.at(-1) : undefined;
  return yard.finishedAt ?? Math.min(lastStep?.t ?? yard.startAt, yardEndAt(run, yard));
}

/** From the bell to the finish, the cutoff or the quit. */
export function yardTimeMs(run: Run, yard: Yard): number {
  return (yard.finishedAt ?? yardEndAt(run, yard)) - yard.startAt;
}

/** Null for a yard that was not finished. */
export function yardRestMs(run: Run, yard: Yard): number | null {
  return yard.finishedAt === null ? null : yardEndAt(run, yard) - yard.finishedAt;
}

/** How a run ended, and in or after which yard. */
export function endingOf(run: Run) {
  const nextYard = currentYardNumber(run);
  if (run.endReason === 'missedCutoff')
    return { how: 'missedCutoff', yardNumber: nextYard } as const;
  if (run.endedAt >= bellAt(run, nextYard))
    return { how: 'quitRunning', yardNumber: nextYard } as const;
  return { how: 'quitResting', yardNumber: run.yardsCompleted } as const;
}
