import type { DatedFix } from './fixClock';
import { isGap, isReachable, isRunnable, secondsBetween } from './fixQuality';
import { metresBetween } from './geodesic';

/** Two fixes of one place can lie this far apart. */
const SCATTER_M = 30;
const CONFIRM_SEC = 2;
// The farther the jump, the more a wrong guess costs, so the longer its fixes must last.
const JUMP_SEC_PER_METRE = 0.5;
const LONGEST_JUMP_SEC = { atStart: 15, midYard: 120 };
const LONGEST_FREEZE_SEC = 90;
const WALKING_MPS = 0.5;
const IN_THE_CHAIR = { jitterM: 15, settledM: 3, settleSec: 60, leavingMps: 1 };

/** Where the runner is, in a yard or in a rest. */
export interface Whereabouts {
  /** The latest trusted fix. */
  last: DatedFix | null;
  /** A gap came before that fix too, so none is likely to confirm the next. */
  areFixesRare: boolean;
  doubt: Doubt | null;
}

/** Fixes that agree with each other, far from the last trusted one. */
interface Doubt {
  /** Nobody runs to the first of them in the time. */
  isJump: boolean;
  first: DatedFix;
  /** The earliest that would finish the yard. */
  finish: DatedFix | null;
  latest: DatedFix;
}

export interface Stakes {
  /** A running yard has its first point. */
  isMeasuring: boolean;
  /** The runner rests, or the yard has no distance yet. */
  isAtStart: boolean;
  wouldFinish: (fixes: DatedFix[]) => boolean;
}

export interface Finding {
  whereabouts: Whereabouts;
  /** The fixes that are trusted as of now, oldest first. */
  trusted: DatedFix[];
  /** They show that the position before them was the wild one. */
  wasStartWrong: boolean;
}

export const NOWHERE_YET: Whereabouts = { last: null, areFixesRare: false, doubt: null };

/** Decides whether the runner is where a usable fix says. That can take later fixes. */
export function checkFix(before: Whereabouts, fix: DatedFix, stakes: Stakes): Finding {
  const { last } = before;
  if (!last) return trust(before, [fix]);
  const isOld = secondsBetween(before.doubt?.latest ?? last, fix) <= 0;
  if (isOld || (stakes.isMeasuring && isFrozen(last, fix))) return trustNone(before);

  const doubt =
    before.doubt && agreesWith(before.doubt, last, fix)
      ? { ...before.doubt, latest: fix }
      : doubtAbout(fix, last, before.areFixesRare);
  if (!doubt) return trust(before, [fix]);
  if (hasLasted(doubt, last, stakes)) return endDoubt(before, doubt, stakes);

  const finish = doubt.finish ?? (stakes.wouldFinish(fixesOf(doubt)) ? fix : null);
  return trustNone({ ...before, doubt: { ...doubt, finish } });
}

/** When no more fixes can be waited for, those in doubt are trusted, unless it is a lone jump. */
export function settleDoubt(before: Whereabouts, stakes: Stakes): Finding {
  const { doubt } = before;
  if (!doubt || (doubt.isJump && !isConfirmed(doubt))) return trustNone({ ...before, doubt: null });
  return endDoubt(before, doubt, stakes);
}

/** Whether a fix of a rest says nothing new. Following each one would be a write a second. */
export function isStillSeated({ last, doubt }: Whereabouts, fix: DatedFix): boolean {
  if (!last || doubt) return false;
  const { jitterM, settledM, settleSec, leavingMps } = IN_THE_CHAIR;
  const mayHaveMoved = (fix.speedMps ?? 0) >= leavingMps || secondsBetween(last, fix) >= settleSec;
  return metresBetween(last, fix) < (mayHaveMoved ? settledM : jitterM);
}

/** A receiver that has lost its signal repeats its last position and speed. */
function isFrozen(last: DatedFix, fix: DatedFix): boolean {
  const isRepeat = fix.lat === last.lat && fix.lon === last.lon;
  return isRepeat && reportsWalking(fix) && secondsBetween(last, fix) <= LONGEST_FREEZE_SEC;
}

function reportsWalking({ speedMps }: DatedFix): boolean {
  return (speedMps ?? 0) >= WALKING_MPS;
}

function doubtAbout(fix: DatedFix, last: DatedFix, areFixesRare: boolean): Doubt | null {
  const endsGap = isGap(last, fix);
  const isLikely = isRunnable(last, fix);
  if (isLikely && (!endsGap || areFixesRare)) return null;

  const isJump = endsGap ? !isLikely : !isReachable(last, fix);
  if (!isJump && metresBetween(last, fix) <= SCATTER_M) return null;
  return { isJump, first: fix, finish: null, latest: fix };
}

function agreesWith({ latest }: Doubt, last: DatedFix, fix: DatedFix): boolean {
  const metres = metresBetween(latest, fix);
  return (metres <= SCATTER_M || isReachable(latest, fix)) && metres < metresBetween(last, fix);
}

function hasLasted(doubt: Doubt, last: DatedFix, { isAtStart }: Stakes): boolean {
  const { isJump, first, latest } = doubt;
  if (!isJump) return isConfirmed(doubt);

  const longestSec = isAtStart ? LONGEST_JUMP_SEC.atStart : LONGEST_JUMP_SEC.midYard;
  const waitSec = Math.min(JUMP_SEC_PER_METRE * metresBetween(last, first), longestSec);
  return secondsBetween(first, latest) >= waitSec && isReachable(isAtStart ? first : last, latest);
}

function isConfirmed({ first, latest }: Doubt): boolean {
  return secondsBetween(first, latest) >= CONFIRM_SEC;
}

function fixesOf({ first, finish, latest }: Doubt): DatedFix[] {
  const byInstant = new Map([first, finish ?? first, latest].map((fix) => [fix.steadyMs, fix]));
  return [...byInstant.values()];
}

function endDoubt(before: Whereabouts, doubt: Doubt, { isAtStart }: Stakes): Finding {
  return { ...trust(before, fixesOf(doubt)), wasStartWrong: doubt.isJump && isAtStart };
}

function trust(before: Whereabouts, trusted: DatedFix[]): Finding {
  const [previous, last = null] = [before.last, ...trusted].slice(-2);
  const areFixesRare = Boolean(previous && last && isGap(previous, last));
  return { whereabouts: { last, areFixesRare, doubt: null }, trusted, wasStartWrong: false };
}

function trustNone(whereabouts: Whereabouts): Finding {
  return { whereabouts, trusted: [], wasStartWrong: false };
}
