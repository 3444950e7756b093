import type { EpochMs, RoutePoint, Yard } from '../types/race';
import { planeAt } from '../utils/plane';

const FIT_EPOCH_SEC = 631_065_600;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const NO_ALTITUDE = 0xffff;

export function fitTime(at: EpochMs): number {
  return Math.floor(at / 1000) - FIT_EPOCH_SEC;
}

/** A yard's points in FIT's units. The distance runs on from `startCm` to the yard's own total. */
export function recordsOf(yard: Yard, points: RoutePoint[], startCm: number) {
  if (!points[0]) return [];
  // Geodesics would take most of an export's time, and over a yard differ by under 0.1%.
  const toPlane = planeAt(points[0]);
  let previous = toPlane(points[0]);
  let alongM = 0;

  return points.map((point, index) => {
    const here = toPlane(point);
    alongM += Math.hypot(here.x - previous.x, here.y - previous.y);
    previous = here;
    const metres = index === points.length - 1 ? yard.distanceM : Math.min(alongM, yard.distanceM);
    return {
      time: fitTime(point.t),
      lat: Math.round(point.lat * SEMICIRCLES_PER_DEGREE),
      lon: Math.round(point.lon * SEMICIRCLES_PER_DEGREE),
      distanceCm: startCm + Math.round(metres * 100),
      altitude: fitAltitude(point.altitudeM),
    };
  });
}

function fitAltitude(altitudeM: number | null): number {
  if (altitudeM === null || altitudeM < -500) return NO_ALTITUDE;
  return Math.min(Math.round((altitudeM + 500) * 5), NO_ALTITUDE);
}
