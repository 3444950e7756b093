import type { SqlConnection } from '../types/devices';
import type { EpochMs, RoutePoint, TrackPoint, Yard } from '../types/race';
import { RACE_KEY } from './rows';

/** Keeps a statement well under SQLite's limit on parameters. */
const POINTS_PER_STATEMENT = 200;

export const ACCEPTED_POINTS = `
  FROM track_points WHERE race_key = ${RACE_KEY} AND yard_index = ? AND accepted ORDER BY sequence`;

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
export async function loadRoutePoints(sql: SqlConnection, yard: Yard): Promise<RoutePoint[]> {
  const points = await sql.getAllAsync<RoutePoint>(
    `SELECT t, lat, lon, altitude_m AS altitudeM ${ACCEPTED_POINTS}`,
    [yard.raceId, yard.index],
  );
  return withRisingTimes(points, yard);
}

/** How many different seconds those points have. */
export async function countRouteSeconds(sql: SqlConnection, yard: Yard): Promise<number> {
  // As one value, so that SQLite hands over one row and not thousands.
  const [row] = await sql.getAllAsync<{ times: string }>(
    `SELECT json_group_array(t) AS times FROM (SELECT t ${ACCEPTED_POINTS})`,
    [yard.raceId, yard.index],
  );
  const points = (JSON.parse(row?.times ?? '[]') as EpochMs[]).map((t) => ({ t }));
  return new Set(withRisingTimes(points, yard).map(({ t }) => Math.floor(t / 1000))).size;
}

/** Where the phone's clock stepped back, the times stand still until it has caught up. */
export function withRisingTimes<Point extends { t: EpochMs }>(
  points: Point[],
  yard: Yard,
): Point[] {
  let t = yard.startAt;
  return points.map((point) => {
    t = Math.min(Math.max(t, point.t), yard.finishedAt ?? Infinity);
    return t === point.t ? point : { ...point, t };
  });
}
