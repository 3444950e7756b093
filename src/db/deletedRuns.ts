import type { SqlConnection } from '../types/devices';
import { RACE_KEY } from './rows';

/** From here on the run is gone for the runner, however long its points take to follow. */
export async function markRunDeleted(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('UPDATE races SET is_deleted = 1 WHERE id = ?', [id]);
  await sql.runAsync(`DELETE FROM live_race WHERE race_key = ${RACE_KEY}`, [id]);
}

export async function hasDeletedRuns(sql: SqlConnection): Promise<boolean> {
  const rows = await sql.getAllAsync('SELECT 1 FROM races WHERE is_deleted LIMIT 1', []);
  return rows.length > 0;
}

/** Wipes one yard with its points, and a run with its last yard. The log gives its space back too. */
export async function wipeOneDeletedYard(sql: SqlConnection): Promise<void> {
  await sql.execAsync(`
    DELETE FROM yards WHERE (race_key, yard_index) = (
      SELECT race_key, yard_index FROM yards
      WHERE race_key IN (SELECT key FROM races WHERE is_deleted)
      ORDER BY race_key DESC, yard_index DESC LIMIT 1
    );
    DELETE FROM races WHERE is_deleted AND NOT EXISTS (SELECT 1 FROM yards WHERE race_key = key);
    PRAGMA wal_checkpoint(TRUNCATE);
  `);
}

/** Only a file made by version 1 keeps free pages. Rewriting it once turns auto_vacuum on. */
export async function giveBackFreePages(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<{ freelist_count: number }>('PRAGMA freelist_count', []);
  if (!row?.freelist_count) return;
  await sql.execAsync('PRAGMA auto_vacuum = FULL');
  await sql.execAsync('VACUUM').finally(() => sql.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
}
