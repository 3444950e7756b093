import { metresBetween, wrapLongitude } from '../race/distance/geodesic';
import type { Position } from '../types/race';

const PROBE_DEGREES = 0.001;

/** Lays positions near an origin out flat, in metres east and north. No verdict depends on it. */
export function planeAt(origin: Position) {
  const towardsEquator = origin.lat > 0 ? -PROBE_DEGREES : PROBE_DEGREES;
  const metresPerDegreeTo = (probe: Position) => metresBetween(origin, probe) / PROBE_DEGREES;
  const perLat = metresPerDegreeTo({ lat: origin.lat + towardsEquator, lon: origin.lon });
  const perLon = metresPerDegreeTo({ lat: origin.lat, lon: origin.lon + PROBE_DEGREES });

  return ({ lat, lon }: Position) => ({
    x: wrapLongitude(lon - origin.lon) * perLon,
    y: (lat - origin.lat) * perLat,
  });
}

export function spanOf(values: number[]): { middle: number; length: number } {
  const least = Math.min(...values);
  const length = Math.max(...values) - least;
  return { middle: least + length / 2, length };
}
