import type { WorkoutPoint } from '../types/companions';
import type { SqlConnection } from '../types/devices';
import type { EpochMs, Yard } from '../types/race';
import { ACCEPTED_POINTS, withRisingTimes } from './trackPoints';

/** A yard's accepted points. No vertical accuracy is stored, so the horizontal one serves twice. */
export async function loadWorkoutRoute(sql: SqlConnection, yard: Yard): Promise<WorkoutPoint[]> {
  const points = await sql.getAllAsync<WorkoutPoint>(
    `SELECT t, lat, lon, accuracy_m AS accuracyM, IFNULL(altitude_m, 0) AS altitudeM,
       IIF(altitude_m IS NULL, -1, accuracy_m) AS altitudeAccuracyM
     ${ACCEPTED_POINTS}`,
    [yard.raceId, yard.index],
  );
  return withRisingTimes(points, yard);
}

export async function markSavedToHealth(
  sql: SqlConnection,
  raceId: string,
  at: EpochMs,
): Promise<void> {
  await sql.runAsync('UPDATE races SET health_saved_at = ? WHERE id = ?', [at, raceId]);
}
