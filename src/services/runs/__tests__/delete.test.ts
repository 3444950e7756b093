import fs from 'node:fs';
import { fillDisk, folderPerTest, slowDown } from '../../../../test/builders/disk';
import { phoneWithLongRun, phoneWithRuns, runsOf } from '../../../../test/builders/pastRuns';
import { aFormat } from '../../../../test/builders/records';
import { muteWarnings } from '../../../../test/builders/testRace';
import { settle } from '../../../../test/fakes/nodeClock';

muteWarnings();
const folder = folderPerTest();

const deleteOldest = (race) => race.services.deleter.deleteRun(runsOf(race).at(-1));

test('a deleted run is still gone at the next launch', async () => {
  const race = await phoneWithRuns([3, 5]);

  await race.services.deleter.deleteRun(runsOf(race)[0]);
  await race.relaunch();

  expect(runsOf(race)).toMatchObject([{ yardsCompleted: 3 }]);
});

test('a deleted run leaves the list without waiting for the disk', async () => {
  const race = await phoneWithRuns([3]);
  jest.spyOn(race.phone.sql, 'runAsync').mockReturnValue(new Promise(() => {}));

  void race.services.deleter.deleteRun(runsOf(race)[0]);

  expect(runsOf(race)).toEqual([]);
});

test('a run that could not be deleted returns to its place', async () => {
  const race = await phoneWithRuns([3, 5]);
  jest.spyOn(race.phone.sql, 'runAsync').mockRejectedValue(new Error('I/O'));

  await race.services.deleter.deleteRun(runsOf(race)[0]);

  expect(runsOf(race).map(({ id }) => id)).toEqual(['run-2', 'run-1']);
});

test.each([
  ['database or disk is full', "Couldn't delete the run. Free some storage and try again."],
  ['disk I/O error', "Couldn't delete the run. Try again."],
])('"%s" is told as "%s"', async (error, toast) => {
  const race = await phoneWithRuns([3]);
  jest.spyOn(race.phone.sql, 'runAsync').mockRejectedValue(new Error(error));

  await deleteOldest(race);

  expect(race.phone.log.toasts).toEqual([toast]);
});

test("another run's yards stay", async () => {
  const race = await phoneWithRuns([3, 5]);

  await deleteOldest(race);

  expect(await race.rows('yards')).toHaveLength(6);
});

test('its exported file goes too', async () => {
  const race = await phoneWithRuns([3]);
  await race.services.exporter.shareTrack(runsOf(race)[0], 'gpx');

  await deleteOldest(race);

  expect(race.phone.files.contents.size).toBe(0);
});

test("another run's file stays while its share sheet is open", async () => {
  const race = await phoneWithRuns([3, 5]);
  race.devices.sharing.share = () => new Promise(() => {});
  void race.services.exporter.shareTrack(runsOf(race)[0], 'gpx');

  void deleteOldest(race);
  await settle();

  expect(race.phone.files.contents.size).toBe(1);
});

describe('a delete that the app does not live to finish', () => {
  let race;

  beforeEach(async () => {
    race = await phoneWithRuns([30]);
    const { execAsync } = race.phone.sql;
    const dying = jest
      .spyOn(race.phone.sql, 'execAsync')
      .mockImplementation((sql) =>
        sql.includes('yards') ? new Promise(() => {}) : execAsync(sql),
      );
    void deleteOldest(race);
    await settle();
    dying.mockRestore();
    await race.relaunch();
  });

  test('is final', () => {
    expect(runsOf(race)).toEqual([]);
  });

  test.each(['races', 'track_points'])('leaves no %s after the next launch', async (table) => {
    expect(await race.rows(table)).toEqual([]);
  });
});

test("a race's write waits behind one yard of other work at most", async () => {
  const race = await phoneWithRuns([30, 30]);
  await race.start(aFormat());
  await race.waitUntil('0:00');
  const spies = ['execAsync', 'getAllAsync'].map((name) => jest.spyOn(race.phone.sql, name));
  slowDown(race.phone.sql);
  const otherWork = Promise.all([
    deleteOldest(race),
    race.services.history.loadRoute('run-2'),
    race.services.history.loadRoute('run-2'),
  ]);
  for (let call = 0; call < 10; call++) await settle();
  spies.forEach((spy) => spy.mockClear());

  await race.phone.deliver([race.runner.fixHere(race.at('0:00'))]);

  const statements = spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));
  expect(statements.filter((sql) => !/^(BEGIN|COMMIT)/.test(sql))).toHaveLength(1);
  await otherWork;
});

describe.each([
  ['a new file', ''],
  [
    'a file made by version 1',
    'PRAGMA auto_vacuum = NONE; VACUUM; PRAGMA wal_checkpoint(TRUNCATE)',
  ],
])('in %s', (_file, setUp) => {
  test("a long run's space comes back", async () => {
    const race = await phoneWithLongRun({ databaseFile: folder.databaseFile() });
    await race.phone.sql.execAsync(setUp);
    const before = folder.size();

    await deleteOldest(race);

    expect(folder.size()).toBeLessThan(0.05 * before);
  });
});

test("deleting needs little room beyond the run's own", async () => {
  const race = await phoneWithLongRun({ databaseFile: folder.databaseFile() });
  const before = folder.size();
  const sizes = [];
  const { writeSync } = fs;
  const writes = jest.spyOn(fs, 'writeSync').mockImplementation((...args) => {
    sizes.push(folder.size());
    return writeSync(...args);
  });

  await deleteOldest(race).finally(() => writes.mockRestore());

  expect(sizes.reduce((most, size) => Math.max(most, size))).toBeLessThan(1.2 * before);
});

describe('with a race unsaved on a full disk', () => {
  let race;

  beforeEach(async () => {
    race = await phoneWithRuns([30], { platform: 'ios' });
    await race.start(aFormat());
    await fillDisk(race);
    await race.standUntil('5:00');
  });

  test('an old run can be exported', async () => {
    await race.services.exporter.shareTrack(runsOf(race)[1], 'gpx');

    expect(race.phone.log.shared).toHaveLength(1);
  });

  test('an old run can be saved to Health', async () => {
    await race.services.health.save(runsOf(race)[1]);

    expect(race.phone.companions.health.workouts()).toHaveLength(1);
  });

  test('deleting an old run makes room for the race', async () => {
    await deleteOldest(race);
    await race.waitUntil('5:10');

    expect(await race.rows('races')).toMatchObject([{ state: 'finished', yards_completed: 0 }]);
  });

  test('the unsaved run itself is not deleted, since a retry would bring it back', async () => {
    await race.services.deleter.deleteRun(runsOf(race)[0]);

    expect(runsOf(race)).toHaveLength(2);
  });
});

describe.each([
  ['a delete', deleteOldest, true],
  ['"Delete all data"', (race) => race.services.eraser.deleteAllData(), false],
])('after %s half-way', (_how, remove, isSaveCompleted) => {
  async function interrupt(transfer) {
    const race = await phoneWithRuns([9], { platform: 'ios' });
    const pointCount = (await race.rows('track_points')).length;
    slowDown(race.phone.sql);
    const halfWay = new Promise((resolve) =>
      race.services.stores.transfers.subscribe(
        ({ byRunId }) => byRunId['run-1']?.percent === 50 && resolve(),
      ),
    );
    await Promise.all([transfer(race.services, runsOf(race)[0]), halfWay.then(() => remove(race))]);
    return { phone: race.phone, pointCount };
  }

  test('an export shares nothing', async () => {
    const { phone } = await interrupt(({ exporter }, run) => exporter.shareTrack(run, 'gpx'));

    expect(phone.log.shared).toEqual([]);
  });

  test('an export leaves no file', async () => {
    const { phone } = await interrupt(({ exporter }, run) => exporter.shareTrack(run, 'gpx'));

    expect(phone.files.contents.size).toBe(0);
  });

  test('Health gets no part of the route without the rest', async () => {
    const { phone, pointCount } = await interrupt(({ health }, run) => health.save(run));

    const counts = phone.companions.health
      .workouts()
      .map(({ yards }) => yards.flatMap(({ route }) => route).length);
    expect(counts).toEqual(isSaveCompleted ? [pointCount] : []);
  });
});
