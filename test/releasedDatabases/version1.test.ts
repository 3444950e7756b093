import { readFileSync } from 'node:fs';
import { launchPhone } from '../builders/testRace';
import { openNodeSqlite } from '../fakes/nodeSqlite';

// The dump holds a run of one yard, and a race whose first yard began at 5:00 and is 120 m in.
let race;

beforeEach(async () => {
  const sql = openNodeSqlite();
  await sql.execAsync(readFileSync(require.resolve('./version1.sql'), 'utf8'));
  race = await launchPhone();
  race.kill();
  // Brings the clock and the runner to where they were.
  await race.run({ metres: 201, finishingAt: '0:40' });
  await race.run({ metres: 120, from: '5:00', finishingAt: '5:30' });
  await race.launch({ devices: { openDatabase: async () => sql } });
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
