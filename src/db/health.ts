import type { WorkoutPoint } from '../types/companions';
import type { SqlConnection } from '../types/devices';
import type { EpochMs, Yard } from '../types/race';
import { RACE_KEY } from './rows';

/** A yard's accepted points. No vertical accuracy is stored, so the horizontal one serves twice. */
export function loadWorkoutRoute(sql: SqlConnection, yard: Yard): Promise<WorkoutPoint[]> {
  return sql.getAllAsync<WorkoutPoint>(
    `SELECT t, lat, lon, accuracy_m AS accuracyM, IFNULL(altitude_m, 0) AS altitudeM,
       IIF(altitude_m IS NULL, -1, accuracy_m) AS altitudeAccuracyM
     FROM track_points
     WHERE race_key = ${RACE_KEY} AND yard_index = ? AND accepted
     ORDER BY sequence`,
    [yard.raceId, yard.index],
  );
}

export async function markSavedToHealth(
  sql: SqlConnection,
  raceId: string,
  at: EpochMs,
): Promise<void> {
  await sql.runAsync('UPDATE races SET health_saved_at = ? WHERE id = ?', [at, raceId]);
}
