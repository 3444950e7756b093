import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the database is opened on a connection of its own', async () => {
  await openDatabase('race.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('race.db', { useNewConnection: true });
});
