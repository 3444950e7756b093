import type { SqlConnection } from '../types/devices';
import type { RoutePoint, TrackPoint, Yard } from '../types/race';
import { RACE_KEY } from './rows';

export async function saveTrackPoint(
  sql: SqlConnection,
  raceId: string,
  point: TrackPoint,
): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO track_points (race_key, yard_index, sequence, t, lat, lon, accuracy_m,
       speed_mps, altitude_m, accepted)
     VALUES (${RACE_KEY}, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      raceId,
      point.yardIndex,
      point.sequence,
      point.t,
      point.lat,
      point.lon,
      point.accuracyM,
      point.speedMps,
      point.altitudeM,
      Number(point.accepted),
    ],
  );
}

/** A yard's accepted points, in order. */
export function loadRoutePoints(sql: SqlConnection, yard: Yard): Promise<RoutePoint[]> {
  return sql.getAllAsync<RoutePoint>(
    `SELECT t, lat, lon, altitude_m AS altitudeM FROM track_points
     WHERE race_key = ${RACE_KEY} AND yard_index = ? AND accepted
     ORDER BY sequence`,
    [yard.raceId, yard.index],
  );
}

export async function countRoutePoints(sql: SqlConnection, raceId: string): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM track_points WHERE race_key = ${RACE_KEY} AND accepted`,
    [raceId],
  );
  return row?.count ?? 0;
}
