import { readFileSync } from 'node:fs';
import { HOUR_MS } from '../../src/utils/time';
import { launchPhone } from '../builders/testRace';
import { openNodeSqlite } from '../fakes/nodeSqlite';

const AUCKLAND_MS = 13 * HOUR_MS;

const schemaOf = (sql) => sql.getAllAsync('SELECT sql FROM sqlite_schema ORDER BY name', []);

/** Each dump holds a run of one yard, and a race whose first yard began at 5:00 and is 120 m in. */
async function launchOnDump(version, phoneOptions) {
  const sql = openNodeSqlite();
  await sql.execAsync(readFileSync(require.resolve(`./version${version}.sql`), 'utf8'));
  const race = await launchPhone(phoneOptions);
  race.kill();
  // Brings the clock and the runner to where they were.
  await race.run({ metres: 201, finishingAt: '0:40' });
  await race.run({ metres: 120, from: '5:00', finishingAt: '5:30' });
  await race.launch({ devices: { openDatabase: async () => sql } });
  return { race, sql };
}

describe.each([1, 2])('a database of version %i', (version) => {
  let race;
  let sql;

  beforeEach(async () => {
    ({ race, sql } = await launchOnDump(version));
  });

  test('ends up with the schema of a new one', async () => {
    const fresh = await launchPhone();

    expect(await schemaOf(sql)).toEqual(await schemaOf(fresh.phone.sql));
  });

  test('its settings open', () => {
    expect(race.services.stores.settings.getState()).toMatchObject({
      unit: 'mi',
      voice: false,
      haptics: true,
      volume: 0.7,
      analytics: true,
    });
  });

  test('its format opens', () => {
    expect(race.services.stores.format.getState().defaultFormat).toMatchObject({
      name: 'Garden',
      yardDistanceM: 200,
      intervalSec: 300,
    });
  });

  test('its run opens', () => {
    expect(race.services.stores.history.getState().runs).toMatchObject([
      { yardsCompleted: 1, totalDistanceM: 200, endedAt: race.at('2:00') },
    ]);
  });

  test("its run's route opens", async () => {
    const [run] = race.services.stores.history.getState().runs;

    expect((await race.services.history.loadRoute(run.id)).flat()).toHaveLength(5);
  });

  test('its queued events are sent', () => {
    expect(race.phone.log.uploaded).toHaveLength(3);
  });

  test('its race under way goes on from where it was', async () => {
    await race.run({ metres: 81, finishingAt: '5:50' });

    expect(race.yard()).toMatchObject({ status: 'done', finishedAt: race.at('5:50') });
  });
});

test('a run of version 1 keeps the time zone of the upgrade', async () => {
  const { race, sql } = await launchOnDump(1, { utcOffsetMs: () => AUCKLAND_MS });
  race.kill();
  race.phone.changeZone(0);

  await race.launch({ devices: { openDatabase: async () => sql } });

  expect(race.services.stores.history.getState().runs).toMatchObject([
    { utcOffsetMs: AUCKLAND_MS },
  ]);
});

test('a run of version 2 keeps its own time zone', async () => {
  const { race } = await launchOnDump(2);

  expect(race.services.stores.history.getState().runs).toMatchObject([
    { utcOffsetMs: AUCKLAND_MS },
  ]);
});

test('a run that version 2 had begun to delete is wiped', async () => {
  const { sql } = await launchOnDump(2);

  expect(await sql.getAllAsync("SELECT * FROM races WHERE id = 'deleted'", [])).toEqual([]);
});
