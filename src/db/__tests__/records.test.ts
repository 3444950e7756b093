import { aFormat, aRun, aYard, FIRST_BELL_AT } from '../../../test/builders/records';
import { openNodeSqlite } from '../../../test/fakes/nodeSqlite';
import { createDatabase } from '../database';
import { loadDefaultFormat, saveFormat } from '../formats';
import { listMigrations } from '../migrations/migrations';
import { deleteRace, loadRuns, saveRace } from '../races';
import { loadRoutePoints, saveTrackPoints } from '../trackPoints';
import { loadYards, saveYard } from '../yards';

const unended = { state: 'corral', endedAt: null, endReason: null };
const aPoint = (changes) => ({
  yardIndex: 1,
  sequence: 0,
  t: FIRST_BELL_AT + 1000,
  lat: 52.334123456789,
  lon: -4.865123456789,
  accuracyM: 4,
  speedMps: null,
  altitudeM: null,
  accepted: true,
  ...changes,
});

let sql;

beforeEach(async () => {
  sql = openNodeSqlite();
  await createDatabase(
    async () => sql,
    listMigrations(() => 0),
  ).write(async () => {
    await saveRace(sql, aRun());
    await saveYard(sql, aYard());
  });
});

test('the database itself refuses a second unended race', async () => {
  await saveRace(sql, aRun({ ...unended, id: 'first' }));

  await expect(saveRace(sql, aRun({ ...unended, id: 'second' }))).rejects.toThrow('UNIQUE');
});

test('a run comes back as it was saved', async () => {
  expect(await loadRuns(sql)).toEqual([aRun()]);
});

test('a yard comes back as it was saved', async () => {
  expect(await loadYards(sql, 'run')).toEqual([aYard()]);
});

test('a route holds the accepted points, exactly as recorded', async () => {
  await saveTrackPoints(sql, 'run', [aPoint(), aPoint({ sequence: 1, accepted: false })]);

  expect(await loadRoutePoints(sql, aYard())).toEqual([
    { t: FIRST_BELL_AT + 1000, lat: 52.334123456789, lon: -4.865123456789, altitudeM: null },
  ]);
});

test('a point that is rejected later in the same batch leaves the route', async () => {
  await saveTrackPoints(sql, 'run', [aPoint(), aPoint({ accepted: false })]);

  expect(await loadRoutePoints(sql, aYard())).toEqual([]);
});

test('four hours of fixes can be saved as one batch', async () => {
  const points = Array.from({ length: 14_400 }, (_, sequence) => aPoint({ sequence }));

  await saveTrackPoints(sql, 'run', points);

  expect(await loadRoutePoints(sql, aYard())).toHaveLength(14_400);
});

test('deleting a race deletes its points', async () => {
  await saveTrackPoints(sql, 'run', [aPoint()]);

  await deleteRace(sql, 'run');

  expect(await sql.getAllAsync('SELECT * FROM track_points', [])).toEqual([]);
});

test("a format's name stays text", async () => {
  const format = aFormat({ name: `Big's "); DROP TABLE races; 🔔` });

  await saveFormat(sql, format);

  expect(await loadDefaultFormat(sql)).toEqual(format);
});
