import { Database, type Statement } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '../../src/types/devices';

export interface NodeSqlite extends SqlConnection {
  isOpen: () => boolean;
}

/** Real SQLite behind expo-sqlite's calls: in memory, or in a file. */
export function openNodeSqlite(file = ':memory:'): NodeSqlite {
  const database = new Database(file);
  // This build has no shared memory, and silently refuses WAL without an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  const statements = new Map<string, Statement>();

  function execute(sql: string, params: SqlValue[]): unknown[] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    try {
      return statement.all(params);
    } catch (error) {
      // A statement that has failed cannot be used again. Finalizing it may throw the same error.
      statements.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => execute(sql, params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => execute(sql, params) as Row[],
    isOpen: () => database.isOpen,
    async closeAsync() {
      for (const statement of statements.values()) statement.finalize();
      database.close();
    },
  };
}
