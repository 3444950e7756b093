import type { Motion } from './motion';
import { PROGRESS_M } from './progress';

const STEP_PER_ACCURACY: Record<Motion, number> = { moving: 0.5, unsure: 1.25, standing: 2.5 };
// A resting phone that claims better still wanders this far.
const BEST_ACCURACY_M = 5;
// Poor accuracy must not swallow a small course.
const LONGEST_STEP_M = 30;
const SHARPEST_BEND_DEG = 45;

/** The move from the last accepted point to a believed fix. */
export interface Move {
  metres: number;
  /** How far it turns from the last leg. Null unless that leg ended on the previous fix. */
  turnDeg: number | null;
  /** The worse accuracy of its two ends. */
  accuracyM: number;
  motion: Motion;
  /** No progress for 15 s. */
  isStopped: boolean;
  /** A move has counted since the start or the last stop. */
  isUnderWay: boolean;
}

export function counts(move: Move, toGoM: number): boolean {
  return move.metres >= minimumStepM(move) || isOnward(move) || isLastStep(move, toGoM);
}

/** A move this long is more than noise, in any direction. */
function minimumStepM({ accuracyM, motion, isUnderWay }: Move): number {
  const stepM = Math.max(accuracyM, BEST_ACCURACY_M) * STEP_PER_ACCURACY[motion];
  return Math.min(isUnderWay ? stepM : 2 * stepM, LONGEST_STEP_M);
}

/** Noise does not hold a course, so a fix that does counts however near it is. */
function isOnward({ isUnderWay, turnDeg, metres }: Move): boolean {
  return isUnderWay && metres > 0 && turnDeg !== null && turnDeg <= SHARPEST_BEND_DEG;
}

/** The minimum step never holds back a finish, but drift across the line is no finish. */
function isLastStep({ metres, motion, isStopped, isUnderWay }: Move, toGoM: number): boolean {
  const isSettingOff = !isStopped && motion !== 'standing';
  // So short a walk cannot be told from drift, and the runner gets the benefit of the doubt.
  const isAtTheLine = toGoM <= PROGRESS_M.standing;
  return metres >= toGoM && (isUnderWay || isSettingOff || isAtTheLine);
}
