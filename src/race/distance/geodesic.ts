import { Geodesic } from 'geographiclib-geodesic';
import type { Position } from '../../types/race';

const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669438;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Offset {
  eastM: number;
  northM: number;
}

export function metresBetween(from: Position, to: Position): number {
  return Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.DISTANCE).s12 ?? 0;
}

/** Takes the ground to be flat, which is right to a millimetre over a hundred metres. */
export function offsetBetween(from: Position, to: Position): Offset {
  const sinLat = Math.sin(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const squash = 1 - ECCENTRICITY_SQUARED * sinLat ** 2;
  const metresPerDegree = (RADIANS_PER_DEGREE * EQUATOR_RADIUS_M) / Math.sqrt(squash);
  return {
    eastM: wrapLongitude(to.lon - from.lon) * metresPerDegree * Math.sqrt(1 - sinLat ** 2),
    northM: ((to.lat - from.lat) * metresPerDegree * (1 - ECCENTRICITY_SQUARED)) / squash,
  };
}

/** Far cheaper than a geodesic. It is for choosing points, and is never added to a yard. */
export function flatMetresBetween(from: Position, to: Position): number {
  const { eastM, northM } = offsetBetween(from, to);
  return Math.hypot(eastM, northM);
}

export function positionOf({ lat, lon }: Position): Position {
  return { lat, lon };
}

/** The position a share of the way to a nearby one. */
export function partWay(from: Position, to: Position, share: number): Position {
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: from.lon + share * wrapLongitude(to.lon - from.lon),
  };
}

/** From -180 up to 180, so that a step across the date line is a short one. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}
