import type { Clock, SqlConnection } from '../../types/devices';

const NEW_COLUMNS = `
  ALTER TABLE races ADD COLUMN utc_offset_ms INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE races ADD COLUMN is_deleted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE formats ADD COLUMN unit TEXT CHECK (unit IN ('mi', 'km'));
`;

export async function migrateToVersion2(
  sql: SqlConnection,
  utcOffsetMs: Clock['utcOffsetMs'],
): Promise<void> {
  await sql.execAsync(NEW_COLUMNS);
  await keepShownDates(sql, utcOffsetMs);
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
