import type { Position, TrackPoint } from '../../types/race';
import { metresBetween } from './geodesic';

/** The line through a yard's accepted points. Only its last leg, anchor to tip, can still change. */
export interface Route {
  anchor: Position;
  /** The length of the route up to the anchor. */
  anchorM: number;
  tip: TrackPoint;
  lengthM: number;
}

export interface RouteChange {
  route: Route;
  /** The old tip, if it is no longer part of the route. */
  dropped: TrackPoint | null;
}

export function routeFrom(start: TrackPoint): Route {
  return withLastLeg(start, 0, start);
}

/** Begins a new leg. The old tip stays accepted, which keeps a sharp turn's corner. */
export function stepTo(route: Route, point: TrackPoint): RouteChange {
  return { route: withLastLeg(route.tip, route.lengthM, point), dropped: null };
}

/** Stretches the last leg to a point ahead, or begins a new one if the last is long enough. */
export function followTo(route: Route, point: TrackPoint, legM: number): RouteChange {
  if (lastLegM(route) >= legM) return stepTo(route, point);
  return { route: withLastLeg(route.anchor, route.anchorM, point), dropped: route.tip };
}

/** Whether the route would turn by less than a right angle at its tip to get to a position. */
export function isAhead(route: Route, position: Position): boolean {
  const atRightAngleM = Math.hypot(lastLegM(route), metresBetween(route.tip, position));
  return metresBetween(route.anchor, position) > atRightAngleM;
}

function lastLegM({ anchor, tip }: Route): number {
  return metresBetween(anchor, tip);
}

function withLastLeg(from: Position, anchorM: number, tip: TrackPoint): Route {
  const anchor = { lat: from.lat, lon: from.lon };
  return { anchor, anchorM, tip, lengthM: anchorM + metresBetween(anchor, tip) };
}
