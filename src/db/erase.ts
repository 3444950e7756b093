import type { SqlConnection } from '../types/devices';

export async function deleteAllRecords(sql: SqlConnection): Promise<void> {
  await sql.execAsync(`
    DELETE FROM races;
    DELETE FROM formats;
    DELETE FROM analytics_events;
    DELETE FROM settings;
  `);
}

/** Deleted rows linger in free pages and in the write-ahead log. Cannot run in a transaction. */
export async function scrubFiles(sql: SqlConnection): Promise<void> {
  await sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
