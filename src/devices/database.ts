import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../types/devices';

export function openDatabase(fileName: string): Promise<SqlConnection> {
  // Otherwise Android shares one handle between opens, and garbage collection can close it.
  return openDatabaseAsync(fileName, { useNewConnection: true });
}
