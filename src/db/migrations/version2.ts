import type { Clock, SqlConnection } from '../../types/devices';
import { upgradeProgress } from './version2Progress';

const NEW_COLUMNS = `
  ALTER TABLE races ADD COLUMN utc_offset_ms INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE races ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE live_race ADD COLUMN covered_m REAL NOT NULL DEFAULT 0;
  UPDATE live_race SET covered_m = distance_m FROM yards
    WHERE yards.race_key = live_race.race_key AND status = 'active';
  ALTER TABLE formats ADD COLUMN unit TEXT CHECK (unit IN ('mi', 'km'));
`;

const ALERTS_OF_RACE_UNDER_WAY = `
  UPDATE live_race SET progress = json_set(
    json_remove(progress, '$.lastStoppedShortCueAt'),
    '$.trackingSince', progress ->> 'createdAt',
    '$.alerts', json('{"current":null,"toldAt":{}}'),
    '$.turnaroundAtM', (
      SELECT (format_snapshot ->> 'yardDistanceM') / 2 FROM races
      WHERE key = race_key AND json_valid(format_snapshot)
    )
  ) WHERE json_valid(progress)
`;

export async function migrateToVersion2(
  sql: SqlConnection,
  utcOffsetMs: Clock['utcOffsetMs'],
): Promise<void> {
  await sql.execAsync(NEW_COLUMNS);
  await keepShownDates(sql, utcOffsetMs);
  await sql.execAsync(ALERTS_OF_RACE_UNDER_WAY);
  await upgradeProgress(sql);
}

/** Version 1 stored no time zone, and dated every run in the phone's present one. */
async function keepShownDates(
  sql: SqlConnection,
  utcOffsetMs: Clock['utcOffsetMs'],
): Promise<void> {
  const races = await sql.getAllAsync<{ key: number; firstBellAt: number }>(
    'SELECT key, first_bell_at AS firstBellAt FROM races',
    [],
  );
  for (const { key, firstBellAt } of races) {
    const offsetMs = utcOffsetMs(firstBellAt);
    await sql.runAsync('UPDATE races SET utc_offset_ms = ? WHERE key = ?', [offsetMs, key]);
  }
}
