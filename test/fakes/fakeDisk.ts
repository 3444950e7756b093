import { existsSync, renameSync, rmSync } from 'node:fs';
import type { DatabaseFiles } from '../../src/types/devices';
import { openNodeSqlite, type NodeSqlite } from './nodeSqlite';

/** Where the database lives: in a file, or in memory, where closing it deletes it. */
export function createFakeDisk(file?: string) {
  const paths = file ? [file, `${file}-wal`] : [];
  let connection: NodeSqlite | undefined;

  const files: DatabaseFiles = {
    async setAside() {
      for (const path of paths.filter(existsSync)) renameSync(path, `${path}.set-aside`);
    },
    async deleteAll() {
      for (const path of paths) {
        rmSync(path, { force: true });
        rmSync(`${path}.set-aside`, { force: true });
      }
    },
  };

  function open(): NodeSqlite {
    if (!connection?.isOpen()) connection = openNodeSqlite(file);
    return connection;
  }

  return { files, open };
}
