import { Geodesic } from 'geographiclib-geodesic';
import type { EpochMs, Fix, Position } from '../../src/types/race';

export const CHAIR: Position = { lat: 52.3341, lon: 4.865 };

/** The position so many metres from another, on a bearing in degrees from north. */
export function travel(from: Position, bearing: number, metres: number): Position {
  const { lat2 = NaN, lon2 = NaN } = Geodesic.WGS84.Direct(from.lat, from.lon, bearing, metres);
  return { lat: lat2, lon: lon2 };
}

/** The position so many metres round a circular loop that starts at the chair. */
export function onLoop(loopM: number, metres: number): Position {
  const radiusM = loopM / (2 * Math.PI);
  const centre = travel(CHAIR, 0, radiusM);
  return travel(centre, 180 + (metres / loopM) * 360, radiusM);
}

export function fixAt(t: EpochMs, position: Position, speedMps: number): Fix {
  return { t, ...position, accuracyM: 4, speedMps, altitudeM: 2 };
}
