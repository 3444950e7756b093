import type { SqlConnection } from '../types/devices';
import type { Format, Race, Run } from '../types/race';

type RaceRow<Record extends Race> = Omit<Record, 'formatSnapshot'> & { formatSnapshot: string };

const SELECT_RACES = `
  SELECT id, format_snapshot AS formatSnapshot, first_bell_at AS firstBellAt,
    utc_offset_ms AS utcOffsetMs, state, ended_at AS endedAt, end_reason AS endReason,
    yards_completed AS yardsCompleted, total_distance_m AS totalDistanceM,
    health_saved_at AS healthSavedAt
  FROM races`;

export const HAS_WHOLE_FORMAT = `IIF(json_valid(format_snapshot),
  format_snapshot ->> 'name' IS NOT NULL AND format_snapshot ->> 'yardDistanceM' > 0
    AND format_snapshot ->> 'intervalSec' > 0,
  0)`;

export async function saveRace(sql: SqlConnection, race: Race): Promise<void> {
  await sql.runAsync(
    `INSERT INTO races (id, format_snapshot, first_bell_at, state, ended_at, end_reason,
       yards_completed, total_distance_m, utc_offset_ms)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT (id) DO UPDATE SET first_bell_at = ?3, state = ?4, ended_at = ?5,
       end_reason = ?6, yards_completed = ?7, total_distance_m = ?8, utc_offset_ms = ?9`,
    [
      race.id,
      JSON.stringify(race.formatSnapshot),
      race.firstBellAt,
      race.state,
      race.endedAt,
      race.endReason,
      race.yardsCompleted,
      race.totalDistanceM,
      race.utcOffsetMs,
    ],
  );
}

export async function loadRace(sql: SqlConnection, key: number): Promise<Race | null> {
  const [row] = await sql.getAllAsync<RaceRow<Race>>(`${SELECT_RACES} WHERE key = ?`, [key]);
  return row ? withFormat(row) : null;
}

/** Newest first. A run whose format is damaged is left out, so that the others still open. */
export async function loadRuns(sql: SqlConnection): Promise<Run[]> {
  const rows = await sql.getAllAsync<RaceRow<Run>>(
    `${SELECT_RACES} WHERE ended_at IS NOT NULL AND NOT is_deleted AND ${HAS_WHOLE_FORMAT}
     ORDER BY first_bell_at DESC`,
    [],
  );
  return rows.map(withFormat);
}

export async function isRaceStored(sql: SqlConnection, id: string): Promise<boolean> {
  const rows = await sql.getAllAsync('SELECT 1 FROM races WHERE id = ?', [id]);
  return rows.length > 0;
}

/** Deletes its yards and points too. */
export async function deleteRace(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM races WHERE id = ?', [id]);
}

function withFormat<Record extends Race>(row: RaceRow<Record>) {
  return { ...row, formatSnapshot: JSON.parse(row.formatSnapshot) as Format };
}
