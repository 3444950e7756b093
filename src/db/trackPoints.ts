import type { SqlConnection } from '../types/devices';
import type { RoutePoint, TrackPoint, Yard } from '../types/race';
import { RACE_KEY } from './rows';

/** Keeps a statement well under SQLite's limit on parameters. */
const POINTS_PER_STATEMENT = 200;

/** Of two points with one sequence, the later replaces the earlier. */
export async function saveTrackPoints(
  sql: SqlConnection,
  raceId: string,
  points: TrackPoint[],
): Promise<void> {
  for (let from = 0; from < points.length; from += POINTS_PER_STATEMENT) {
    const rows = points.slice(from, from + POINTS_PER_STATEMENT);
    await sql.runAsync(
      `INSERT OR REPLACE INTO track_points (race_key, yard_index, sequence, t, lat, lon, accuracy_m,
         speed_mps, altitude_m, accepted)
       VALUES ${rows.map(() => `(${RACE_KEY}, ?, ?, ?, ?, ?, ?, ?, ?, ?)`).join()}`,
      rows.flatMap((point) => [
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
      ]),
    );
  }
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

/** How many seconds of a yard have an accepted point. */
export async function countRouteSeconds(sql: SqlConnection, yard: Yard): Promise<number> {
  const [row] = await sql.getAllAsync<{ seconds: number }>(
    `SELECT count(DISTINCT CAST(t / 1000 AS INTEGER)) AS seconds FROM track_points
     WHERE race_key = ${RACE_KEY} AND yard_index = ? AND accepted`,
    [yard.raceId, yard.index],
  );
  return row?.seconds ?? 0;
}
