import simplify from 'simplify-js';
import type { Position, Yard } from '../types/race';
import { planeAt } from '../utils/plane';

export const MOST_DRAWN_POINTS = 2000;
const MOST_DRAWN_YARDS = 10;

/**
 * Yards spread evenly from the first to the last. They repeat one loop, and a few drawn well show
 * it better than 120 with 16 points each.
 */
export function yardsToDraw(yards: Yard[]): Yard[] {
  const covered = yards.filter((yard) => yard.distanceM > 0);
  if (covered.length <= MOST_DRAWN_YARDS) return covered;
  const stride = (covered.length - 1) / (MOST_DRAWN_YARDS - 1);
  const places = Array.from({ length: MOST_DRAWN_YARDS }, (_, i) => Math.round(i * stride));
  return covered.filter((_, place) => places.includes(place));
}

export function simplifyLine(line: Position[], mostPoints: number): Position[] {
  if (!line[0]) return [];
  const toPlane = planeAt(line[0]);
  const flat = line.map((position) => ({ ...toPlane(position), position }));

  let kept = flat;
  for (let toleranceM = 1; kept.length > mostPoints; toleranceM *= 2) {
    // simplify returns the very objects that it was given.
    kept = simplify(flat, toleranceM) as typeof flat;
  }
  return kept.map(({ position }) => position);
}
