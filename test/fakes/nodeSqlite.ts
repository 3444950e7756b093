import { Database, type Statement } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../src/types/devices';

export interface NodeSqlite extends SqlConnection {
  close: () => void;
}

/** Real SQLite behind expo-sqlite's calls: in memory, or in a file. */
export function openNodeSqlite(file = ':memory:'): NodeSqlite {
  const database = new Database(file);
  // This build has no shared memory, and silently refuses WAL without an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const statements = new Map<string, Statement>();

  function execute(sql: string, params: SqlValue[]): unknown[] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    // A statement that has failed cannot be used again, so it is kept only on success.
    statements.delete(sql);
    const rows = statement.all(params);
    statements.set(sql, statement);
    return rows;
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => execute(sql, params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => execute(sql, params) as Row[],
    close() {
      for (const statement of statements.values()) statement.finalize();
      database.close();
    },
  };
}
