import { deleteDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../../src/devices/database';
import type { DatabaseFiles, SqlConnection } from '../../src/types/devices';
import { controls } from './controls';

const FILE_NAME = 'loneyard-dev.db';

/** A browser allows one connection, so it outlives a force-quit. */
let opening: Promise<SqlConnection> | null = null;

/** Real SQLite, in a file apart from a runner's own, on a disk that the panel can fill. */
export async function openDevDatabase(): Promise<SqlConnection> {
  opening ??= openDatabase(FILE_NAME);
  const sql = await opening;
  return {
    execAsync: (source) => sql.execAsync(source),
    getAllAsync: (source, params) => sql.getAllAsync(source, params),
    async runAsync(source, params) {
      if (controls.getState().isDiskFull) throw new Error('database or disk is full');
      return sql.runAsync(source, params);
    },
    closeAsync() {
      opening = null;
      return sql.closeAsync();
    },
  };
}

/** A browser cannot rename its database, so one that is set aside is deleted. */
export const devDatabaseFiles: DatabaseFiles = {
  setAside: () => deleteDatabaseAsync(FILE_NAME),
  deleteAll: () => deleteDatabaseAsync(FILE_NAME),
};
