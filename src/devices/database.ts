import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles, SqlConnection } from '../types/devices';

export function openDatabase(fileName: string): Promise<SqlConnection> {
  // Otherwise Android shares one handle between opens, and garbage collection can close it.
  return openDatabaseAsync(fileName, { useNewConnection: true });
}

/** expo-sqlite's own delete leaves the write-ahead log, which holds the latest points. */
export function databaseFilesOf(fileName: string): DatabaseFiles {
  const namesInUse = [fileName, `${fileName}-wal`, `${fileName}-shm`];

  function list() {
    const folder = new Directory(`file://${String(defaultDatabaseDirectory)}`);
    const files = folder.exists
      ? folder.list().filter(({ name }) => name.startsWith(fileName))
      : [];
    // The database itself comes first: SQLite ignores a log without it, but not the reverse.
    return files.sort((a, b) => a.name.length - b.name.length);
  }

  return {
    async setAside() {
      const newName = `${fileName}.set-aside-${Date.now()}`;
      for (const file of list()) {
        if (namesInUse.includes(file.name)) file.rename(file.name.replace(fileName, newName));
      }
    },
    deleteAll: async () => list().forEach((file) => file.delete()),
  };
}
