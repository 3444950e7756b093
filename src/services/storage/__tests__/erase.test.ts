import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { launchPhone, muteWarnings, startRace } from '../../../../test/builders/testRace';
import { openNodeSqlite } from '../../../../test/fakes/nodeSqlite';

muteWarnings();

async function finishedRace(options) {
  const race = await startRace(options);
  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.quit();
  race.services.race.close();
  return race;
}

describe('with the database in a file', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'loneyard-'));
  const file = path.join(folder, 'race.db');

  afterAll(() => rmSync(folder, { recursive: true }));

  /** Whether a number is on disk as SQLite stores it, and as JSON does. */
  function tracesOf(number) {
    const bytes = Buffer.concat([readFileSync(file), readFileSync(`${file}-wal`)]);
    const asDouble = Buffer.alloc(8);
    asDouble.writeDoubleBE(number);
    return [bytes.includes(asDouble), bytes.includes(String(number))];
  }

  test('"Delete all data" leaves no coordinate on disk', async () => {
    const race = await finishedRace({ sql: openNodeSqlite(file) });
    const { lat } = (await race.rows('track_points')).at(-1);
    expect(tracesOf(lat)).toEqual([true, true]);

    await race.services.eraser.deleteAllData();

    expect(tracesOf(lat)).toEqual([false, false]);
  });
});

test('it removes exported files', async () => {
  const race = await finishedRace();
  await race.services.exporter.shareTrack(race.services.stores.history.getState().runs[0], 'gpx');

  await race.services.eraser.deleteAllData();

  expect(race.phone.files.contents.size).toBe(0);
});

test('it makes a new installId', async () => {
  const race = await launchPhone();
  const [before] = await race.rows('settings');

  await race.services.eraser.deleteAllData();

  const [after] = await race.rows('settings');
  expect(after.install_id).not.toBe(before.install_id);
});

test('a race that was never saved does not come back afterwards', async () => {
  const race = await startRace();
  const fullDisk = jest.spyOn(race.phone.sql, 'runAsync').mockRejectedValue(new Error('full'));
  await race.standUntil('5:00');
  fullDisk.mockRestore();

  await race.services.eraser.deleteAllData();
  await race.waitUntil('6:00');

  expect(await race.rows('races')).toEqual([]);
});

test('if it fails, the unsaved changes are still saved later', async () => {
  const race = await startRace();
  const fullDisk = jest.spyOn(race.phone.sql, 'runAsync').mockRejectedValue(new Error('full'));
  await race.standUntil('5:00');
  await race.services.eraser.deleteAllData();

  fullDisk.mockRestore();
  await race.waitUntil('6:00');

  expect(await race.rows('races')).toMatchObject([{ state: 'finished' }]);
});

test('it does nothing during a race', async () => {
  const race = await startRace();

  await race.services.eraser.deleteAllData();

  expect(await race.rows('races')).toHaveLength(1);
});
