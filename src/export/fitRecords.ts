import type { EpochMs, RoutePoint, Yard } from '../types/race';
import { planeAt } from '../utils/plane';

const FIT_EPOCH_SEC = 631_065_600;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const NO_ALTITUDE = 0xffff;
const TOP_SPEED_MMPS = 0xfffe;

interface Passing {
  point: RoutePoint;
  alongM: number;
}

export function fitTime(at: EpochMs): number {
  return Math.floor(at / 1000) - FIT_EPOCH_SEC;
}

/** A yard's points in FIT's units. The distance runs on from `startCm` to the yard's own total. */
export function recordsOf(yard: Yard, points: RoutePoint[], startCm: number) {
  const passings = lastOfEachSecond(points);
  return passings.map((passing, index) => {
    const { point, alongM } = passing;
    const next = passings[index + 1];
    const metres = next ? Math.min(alongM, yard.distanceM) : yard.distanceM;
    const neighbour = passings[index - 1] ?? next;
    return {
      time: fitTime(point.t),
      lat: Math.round(point.lat * SEMICIRCLES_PER_DEGREE),
      lon: Math.round(point.lon * SEMICIRCLES_PER_DEGREE),
      distanceCm: startCm + Math.round(metres * 100),
      speedMmps: neighbour ? fitSpeed(neighbour, passing) : 0,
      altitude: fitAltitude(point.altitudeM),
    };
  });
}

/** FIT counts in whole seconds. The distance still goes by way of every point. */
function lastOfEachSecond(points: RoutePoint[]): Passing[] {
  if (!points[0]) return [];
  // Geodesics would take most of an export's time, and over a yard differ by under 0.1%.
  const toPlane = planeAt(points[0]);
  const bySecond = new Map<number, Passing>();
  let previous = toPlane(points[0]);
  let alongM = 0;

  for (const point of points) {
    const here = toPlane(point);
    alongM += Math.hypot(here.x - previous.x, here.y - previous.y);
    previous = here;
    bySecond.set(fitTime(point.t), { point, alongM });
  }
  return [...bySecond.values()];
}

function fitSpeed(a: Passing, b: Passing): number {
  const speedMps = (b.alongM - a.alongM) / ((b.point.t - a.point.t) / 1000);
  return Math.min(Math.round(speedMps * 1000), TOP_SPEED_MMPS);
}

function fitAltitude(altitudeM: number | null): number {
  if (altitudeM === null || altitudeM < -500) return NO_ALTITUDE;
  return Math.min(Math.round((altitudeM + 500) * 5), NO_ALTITUDE);
}
