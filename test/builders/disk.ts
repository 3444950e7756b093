import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { settle } from '../fakes/nodeClock';

const SQL_CALLS = ['execAsync', 'runAsync', 'getAllAsync'];

/** Stops the database from growing, so that SQLite itself reports a full disk. */
export async function fillDisk({ phone }) {
  await phone.sql.execAsync('PRAGMA max_page_count = 1');
  return () => phone.sql.execAsync('PRAGMA max_page_count = 1000000');
}

export function countSqlCalls(sql) {
  const spies = SQL_CALLS.map((name) => jest.spyOn(sql, name));
  return () => spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
}

/** As on a phone, other work can come between two SQL calls: each takes one `settle`. */
export function slowDown(sql) {
  for (const name of SQL_CALLS) {
    const call = sql[name];
    sql[name] = (...args) => settle().then(() => call(...args));
  }
}

/** An empty folder for each test. */
export function folderPerTest() {
  let folder;
  beforeEach(() => void (folder = mkdtempSync(path.join(tmpdir(), 'loneyard-'))));
  afterEach(() => rmSync(folder, { recursive: true }));

  const files = () =>
    readdirSync(folder, { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => path.join(folder, name));

  return {
    databaseFile: () => path.join(folder, 'race.db'),
    size: () => files().reduce((sum, file) => sum + statSync(file).size, 0),
    holds: (bytes) => files().some((file) => readFileSync(file).includes(bytes)),
  };
}
