import { openNodeSqlite } from '../../../test/fakes/nodeSqlite';
import { createDatabase, NewerDatabaseError } from '../database';

const VERSION_1 = 'CREATE TABLE notes (text TEXT)';
const VERSION_2 = 'ALTER TABLE notes ADD COLUMN stars INTEGER DEFAULT 0';

const addNote = (text) => (sql) => sql.runAsync('INSERT INTO notes (text) VALUES (?)', [text]);
const allNotes = (sql) => sql.getAllAsync('SELECT * FROM notes', []);

let connection;
const migrationOf = (script) => (sql) => sql.execAsync(script);
const openAt = (...scripts) => createDatabase(async () => connection, scripts.map(migrationOf));

beforeEach(() => {
  connection = openNodeSqlite();
});

test('an upgrade keeps what the earlier version stored', async () => {
  await openAt(VERSION_1).write(addNote('kept'));

  expect(await openAt(VERSION_1, VERSION_2).run(allNotes)).toEqual([{ text: 'kept', stars: 0 }]);
});

test('a migration that fails half-way leaves the earlier version whole', async () => {
  await openAt(VERSION_1).write(addNote('kept'));

  await expect(openAt(VERSION_1, `${VERSION_2}; NOT SQL`).run(allNotes)).rejects.toThrow();

  expect(await openAt(VERSION_1).run(allNotes)).toEqual([{ text: 'kept' }]);
});

test('a database from a newer version is refused', async () => {
  await openAt(VERSION_1, VERSION_2).run(allNotes);

  await expect(openAt(VERSION_1).run(allNotes)).rejects.toBeInstanceOf(NewerDatabaseError);
});

test('of two overlapping writes, the one that fails leaves nothing behind', async () => {
  const database = openAt(VERSION_1);
  const failing = async (sql) => {
    await addNote('torn')(sql);
    throw new Error('failed half-way');
  };

  await Promise.allSettled([database.write(failing), database.write(addNote('whole'))]);

  expect(await database.run(allNotes)).toEqual([{ text: 'whole' }]);
});

test('writes work again once a full disk has room', async () => {
  const database = openAt(VERSION_1);
  const longNote = addNote('a'.repeat(100_000));
  await database.run((sql) => sql.execAsync('PRAGMA max_page_count = 2'));
  await expect(database.write(longNote)).rejects.toThrow('full');

  await database.run((sql) => sql.execAsync('PRAGMA max_page_count = 1000'));
  await database.write(longNote);

  expect(await database.run(allNotes)).toHaveLength(1);
});

test('the file is opened once, however many jobs run', async () => {
  const open = jest.fn(async () => connection);
  const database = createDatabase(open, [migrationOf(VERSION_1)]);

  await Promise.all([database.run(allNotes), database.run(allNotes)]);

  expect(open).toHaveBeenCalledTimes(1);
});

test.each([
  ['foreign_keys', { foreign_keys: 1 }],
  ['secure_delete', { secure_delete: 1 }],
  ['busy_timeout', { timeout: 5000 }],
])('%s is set', async (pragma, expected) => {
  const rows = await openAt(VERSION_1).run((sql) => sql.getAllAsync(`PRAGMA ${pragma}`, []));

  expect(rows).toEqual([expected]);
});
