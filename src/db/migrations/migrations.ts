import type { Clock, SqlConnection } from '../../types/devices';
import { VERSION_1_SCHEMA } from './version1';
import { migrateToVersion2 } from './version2';

export type Migration = (sql: SqlConnection) => Promise<void>;

/** One per database version, in order. Never edit a released one: add the next. */
export function listMigrations(utcOffsetMs: Clock['utcOffsetMs']): Migration[] {
  return [(sql) => sql.execAsync(VERSION_1_SCHEMA), (sql) => migrateToVersion2(sql, utcOffsetMs)];
}
