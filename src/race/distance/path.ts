import type { Position } from '../../types/race';
import { isRealCorner, likeliestCorner, type Corner } from './corner';
import type { DatedFix } from './fixClock';
import { accuracyOf, isReachable, secondsBetween } from './fixQuality';
import { flatMetresBetween, metresBetween, positionOf } from './geodesic';
import { LONG_LEG_M, type Receiver } from './receiver';
import { standstillAfter, standstillAt, type Standstill } from './standstill';

const STEP_PER_WOBBLE = 6;
// A poor signal must not swallow a small course.
const LONGEST_STEP_M = 30;
const MID_STEP_M = 12;
/** Of a move that turns by 45°, this much leads onward. */
const ONWARD_SHARE = 0.7;
const JITTER_M = 8;
const AT_THE_LINE_M = 5;

/** The end of the line through a yard's accepted points. */
export interface Path {
  end: DatedFix;
  /** Where the straight that leads to the end began. At a corner, that is the end itself. */
  beforeEnd: Position;
  corner: Corner | null;
  /** The first skipped fix 12 m out, which keeps a long step from cutting a smooth bend. */
  midStep: DatedFix | null;
  standstill: Standstill | null;
}

export interface Move {
  receiver: Receiver;
  isStopped: boolean;
  toGoM: number;
}

interface Growth {
  path: Path;
  accepted: DatedFix[];
  addedM: number;
}

export function pathFrom(start: DatedFix): Path {
  return { ...endingAt(start, start), standstill: standstillAt(start) };
}

/** Decides whether the move to the receiver's latest fix counts. */
export function pathAfter(before: Path, move: Move): Growth {
  const { receiver, toGoM } = move;
  const fix = receiver.latest;
  const isDrifting = move.isStopped && receiver.motion !== 'moving';
  const corner = isDrifting ? null : likeliestCorner(before, receiver);
  const standstill = standstillAfter(before, move);
  let growth: Growth = { path: { ...before, corner, standstill }, accepted: [], addedM: 0 };
  const mayBeStill = standstill !== null || mayBeStopping(before, receiver);
  if (mayBeStill && !stepsOverLine(before, move)) return skip(growth, fix);

  if (corner && isRealCorner(before, corner, receiver)) {
    growth = accept(growth, corner.fix, corner.fix);
  }
  const { end } = growth.path;
  const metres = flatMetresBetween(end, fix);
  const stepM = Math.min(STEP_PER_WOBBLE * receiver.wobble.meanM, LONGEST_STEP_M);
  const counts = metres > stepM || growth.addedM + metres >= toGoM;
  return counts && isReachable(end, fix) ? accept(growth, fix, end) : skip(growth, fix);
}

/** Until a stop shows, only the phone's speed or a move onward tells running from jitter. */
function mayBeStopping({ beforeEnd, end }: Path, receiver: Receiver): boolean {
  const { previous, latest, motion } = receiver;
  const metres = flatMetresBetween(end, latest);
  const jitterM = Math.max(JITTER_M, accuracyOf(end), accuracyOf(latest));
  if (motion === 'moving' || metres >= jitterM) return false;
  const onwardM = flatMetresBetween(beforeEnd, latest) - flatMetresBetween(beforeEnd, end);
  return secondsBetween(end, previous) > 0 || onwardM < ONWARD_SHARE * metres;
}

/** No minimum holds back a finish, but a standing runner's drift across the line is no finish. */
function stepsOverLine({ beforeEnd, end }: Path, { receiver, isStopped, toGoM }: Move): boolean {
  const { latest, legM, motion } = receiver;
  const hasHoppedBack =
    flatMetresBetween(beforeEnd, end) > LONG_LEG_M.sudden &&
    flatMetresBetween(beforeEnd, latest) < AT_THE_LINE_M;
  if (hasHoppedBack && motion !== 'moving') return false;
  // A frozen position may catch up only once the runner stands.
  const isSettingOff = !isStopped && (motion !== 'standing' || legM > LONG_LEG_M.anyTime);
  // So short a walk cannot be told from drift, and the runner gets the benefit of the doubt.
  const isAtTheLine = toGoM <= AT_THE_LINE_M;
  return (isSettingOff || isAtTheLine) && flatMetresBetween(end, latest) >= toGoM;
}

function accept({ path, accepted, addedM }: Growth, fix: DatedFix, beforeEnd: Position): Growth {
  return {
    path: endingAt(fix, beforeEnd),
    accepted: [...accepted, fix],
    addedM: addedM + metresBetween(path.end, fix),
  };
}

function skip({ path, ...growth }: Growth, fix: DatedFix): Growth {
  const midStep = flatMetresBetween(path.end, fix) >= MID_STEP_M ? (path.midStep ?? fix) : null;
  return { ...growth, path: { ...path, midStep } };
}

function endingAt(end: DatedFix, beforeEnd: Position): Path {
  return { end, beforeEnd: positionOf(beforeEnd), corner: null, midStep: null, standstill: null };
}
