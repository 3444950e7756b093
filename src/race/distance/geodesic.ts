import { Geodesic } from 'geographiclib-geodesic';
import type { Position } from '../../types/race';

export function metresBetween(from: Position, to: Position): number {
  return Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.DISTANCE).s12 ?? 0;
}

/** Degrees clockwise from north, from -180 to 180. */
export function headingBetween(from: Position, to: Position): number {
  return Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.AZIMUTH).azi1 ?? 0;
}

/** The angle between two headings, from 0 to 180 degrees. */
export function turnBetween(fromDeg: number, toDeg: number): number {
  const degrees = Math.abs(toDeg - fromDeg);
  return Math.min(degrees, 360 - degrees);
}
