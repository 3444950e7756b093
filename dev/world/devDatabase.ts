import { openDatabase } from '../../src/devices/database';
import type { SqlConnection } from '../../src/types/devices';
import { controls } from './controls';

/** Real SQLite, in a file apart from a runner's own, on a disk that the panel can fill. */
export async function openDevDatabase(): Promise<SqlConnection> {
  const sql = await openDatabase('loneyard-dev.db');
  return {
    execAsync: (source) => sql.execAsync(source),
    getAllAsync: (source, params) => sql.getAllAsync(source, params),
    async runAsync(source, params) {
      if (controls.getState().isDiskFull) throw new Error('database or disk is full');
      return sql.runAsync(source, params);
    },
  };
}
