import type { Position } from '../../types/race';
import type { DatedFix } from './fixClock';
import { isGap, secondsBetween } from './fixQuality';
import { flatMetresBetween, offsetBetween, partWay, type Offset } from './geodesic';

const MEMORY_SEC = 30;
/** A fix farther out of line is a jump or a turn. */
const WIDEST_M = 12;
const CUT_TURN_SHARE = 0.9;
const SHORTEST_SPACING_SEC = 0.5;

type ThreeFixes = [DatedFix, DatedFix, DatedFix];

/** How far a phone's fixes zigzag. Its claimed accuracy says little about that. */
export interface Wobble {
  meanM: number;
  count: number;
  /** How far the middle of the latest three fixes lay from where its neighbours put it. */
  offset: Offset | null;
  /** The mean position of those three. */
  smoothed: Position | null;
}

export const NO_WOBBLE: Wobble = { meanM: 0, count: 0, offset: null, smoothed: null };

export function wobbleAfter(wobble: Wobble, fixes: ThreeFixes): Wobble {
  const [before, middle, after] = fixes;
  const firstLegSec = secondsBetween(before, middle);
  const areNeighbours = firstLegSec > 0 && !isGap(before, middle) && !isGap(middle, after);
  if (!areNeighbours) return { ...wobble, smoothed: null };

  const bothLegsSec = secondsBetween(before, after);
  const expected = partWay(before, after, firstLegSec / bothLegsSec);
  const offset = offsetBetween(expected, middle);
  const offM = Math.hypot(offset.eastM, offset.northM);
  if (offM > WIDEST_M) return { ...wobble, smoothed: null };

  const isNoise = !isBend(wobble.offset, offset) && !cutsTurn(fixes);
  // Fixes under a second apart share most of their error, which hides it.
  const spacingSec = Math.max(bothLegsSec / 2, SHORTEST_SPACING_SEC);
  const wobbleM = isNoise ? offM / Math.min(spacingSec, 1) ** 2 : 0;
  const count = wobble.count + 1;
  const weight = Math.max(spacingSec / MEMORY_SEC, 1 / count);
  const meanM = weight * wobbleM + (1 - weight) * wobble.meanM;
  return { meanM, count, offset, smoothed: partWay(middle, expected, 2 / 3) };
}

/** Through a bend, one fix after another lies to the same side. */
function isBend(earlier: Offset | null, later: Offset): boolean {
  return earlier !== null && earlier.eastM * later.eastM + earlier.northM * later.northM >= 0;
}

/** Noise makes the way longer than the phone's speed says. A turn between fixes makes it shorter. */
function cutsTurn([before, middle, after]: ThreeFixes): boolean {
  const metres = flatMetresBetween(before, middle) + flatMetresBetween(middle, after);
  return metres < CUT_TURN_SHARE * (middle.speedMps ?? 0) * secondsBetween(before, after);
}
