import { Geodesic } from 'geographiclib-geodesic';
import type { Position } from '../../types/race';

export function metresBetween(from: Position, to: Position): number {
  return Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.DISTANCE).s12 ?? 0;
}
