import { Directory, File } from 'expo-file-system';
import { databaseFilesOf } from '../database';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document/SQLite' }));

const folder = new Directory('file:///mock/document/SQLite');
const names = () =>
  folder
    .list()
    .map(({ name }) => name.replace(/\d+/, 'N'))
    .sort();
const files = databaseFilesOf('race.db');

beforeEach(() => {
  folder.create({ intermediates: true });
  for (const name of ['race.db', 'race.db-wal', 'other.db']) new File(folder, name).create();
});

afterEach(() => folder.delete());

test('a database is set aside with its log, under names that SQLite still pairs', async () => {
  await files.setAside();

  expect(names()).toEqual(['other.db', 'race.db.set-aside-N', 'race.db.set-aside-N-wal']);
});

test('deleting takes the log and whatever was set aside, and no other file', async () => {
  await files.setAside();
  new File(folder, 'race.db-wal').create();

  await files.deleteAll();

  expect(names()).toEqual(['other.db']);
});
