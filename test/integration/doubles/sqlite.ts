import { openNodeSqlite } from '../../fakes/nodeSqlite';

/** expo-sqlite, over real SQLite. */
export function createSqlite() {
  const { execAsync, runAsync, getAllAsync } = openNodeSqlite();

  return {
    load(app) {
      // A process that dies loses its open transaction. With none open, this fails.
      app.events.on('end', () => execAsync('ROLLBACK').catch(() => {}));
      const connection = app.nativeCalls('sqlite', { execAsync, runAsync, getAllAsync });
      return app.nativeCalls('sqlite', { openDatabaseAsync: () => connection });
    },
  };
}
