import type { RoutePoint } from '../types/race';
import { planeAt } from '../utils/plane';

/** Dropping a point changes its neighbours' detours, so a round takes only the straightest third. */
const SHARE_PER_ROUND = 1 / 3;

interface FlatPoint {
  x: number;
  y: number;
  point: RoutePoint;
}

/**
 * Drops the points that add least to a route's length, and never its ends. simplify-js keeps the
 * shape but not the length, which is what a training log measures.
 */
export function thinRoute(points: RoutePoint[], mostPoints: number): RoutePoint[] {
  if (!points[0] || points.length <= mostPoints) return points;
  const toPlane = planeAt(points[0]);
  let line = points.map((point) => {
    const { x, y } = toPlane(point);
    return { x, y, point };
  });
  while (line.length > Math.max(mostPoints, 3))
    line = withoutStraightest(line, line.length - mostPoints);
  return line.map(({ point }) => point);
}

/** Drops up to `excess` points. */
function withoutStraightest(line: FlatPoint[], excess: number): FlatPoint[] {
  const detoursM = line.map((via, i) => detourM(line[i - 1], via, line[i + 1]));
  const limitM = new Float64Array(detoursM).sort()[Math.floor(line.length * SHARE_PER_ROUND)] ?? 0;

  const kept: FlatPoint[] = [];
  line.forEach((via, i) => {
    const hasDroppedEnough = i - kept.length === excess;
    if (hasDroppedEnough || detourM(kept.at(-1), via, line[i + 1]) > limitM) kept.push(via);
  });
  return kept;
}

function detourM(from: FlatPoint | undefined, via: FlatPoint, to: FlatPoint | undefined): number {
  return from && to ? legM(from, via) + legM(via, to) - legM(from, to) : Infinity;
}

function legM(from: FlatPoint, to: FlatPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}
