import type { Fix, TrackPoint } from '../../types/race';
import { isReachable, secondsBetween } from './fixQuality';
import { metresBetween } from './geodesic';

/** A longer time between two fixes is a gap. */
export const GAP_SEC = 10;

const SHORTEST_JUMP_M = 30;
const BRISK_RUN_MPS = 4;

// The farther the jump, the more a wrong guess costs, so the longer its fixes must hold out.
const PATIENCE_MID_YARD = { secPerMetre: 0.5, longestSec: 120 };
const PATIENCE_AT_START = { secPerMetre: 0.1, longestSec: 15 };
const PATIENCE_AFTER_GAP_SEC = 5;

/** A run of fixes that agree with each other, but not with where the runner was last seen. */
export interface Jump {
  first: TrackPoint;
  latest: TrackPoint;
}

export type Judgement =
  | { kind: 'believed' }
  | { kind: 'doubted'; jump: Jump | null }
  /** The fix is believed, and it is the yard's start that was wrong. */
  | { kind: 'newStart'; start: TrackPoint };

interface Evidence {
  lastSeen: Fix;
  jump: Jump | null;
  /** Nothing is counted yet, so the start can move without the distance falling. */
  isAtStart: boolean;
}

/** Decides whether the runner really is where a usable fix says. */
export function judgeFix(point: TrackPoint, evidence: Evidence): Judgement {
  const { lastSeen, jump, isAtStart } = evidence;
  if (jump && continuesJump(jump, lastSeen, point)) {
    return judgeJump({ first: jump.first, latest: point }, evidence);
  }
  const isPossible = isReachable(lastSeen, point);
  if (isJump(lastSeen, point) || isFastGap(lastSeen, point) || (isAtStart && !isPossible)) {
    return newJump(point);
  }
  return isPossible ? { kind: 'believed' } : { kind: 'doubted', jump: null };
}

function judgeJump(jump: Jump, { lastSeen, isAtStart }: Evidence): Judgement {
  const { first, latest } = jump;
  if (secondsBetween(first, latest) < patienceSec(lastSeen, first, isAtStart)) {
    return { kind: 'doubted', jump };
  }
  if (isAtStart && !isReachable(lastSeen, first)) {
    return isReachable(first, latest) ? { kind: 'newStart', start: first } : newJump(latest);
  }
  return isReachable(lastSeen, latest) ? { kind: 'believed' } : { kind: 'doubted', jump };
}

function newJump(point: TrackPoint): Judgement {
  return { kind: 'doubted', jump: { first: point, latest: point } };
}

function patienceSec(from: Fix, to: Fix, isAtStart: boolean): number {
  if (isReachable(from, to)) return PATIENCE_AFTER_GAP_SEC;
  const { secPerMetre, longestSec } = isAtStart ? PATIENCE_AT_START : PATIENCE_MID_YARD;
  return Math.min(secPerMetre * metresBetween(from, to), longestSec);
}

function continuesJump({ latest }: Jump, lastSeen: Fix, fix: Fix): boolean {
  return !isJump(latest, fix) && metresBetween(latest, fix) < metresBetween(lastSeen, fix);
}

function isJump(from: Fix, to: Fix): boolean {
  return metresBetween(from, to) > SHORTEST_JUMP_M && !isReachable(from, to);
}

// The speed limit says little across a gap: after 90 s it lets in a fix a kilometre off.
function isFastGap(from: Fix, to: Fix): boolean {
  const seconds = secondsBetween(from, to);
  return seconds > GAP_SEC && metresBetween(from, to) > BRISK_RUN_MPS * seconds + SHORTEST_JUMP_M;
}
