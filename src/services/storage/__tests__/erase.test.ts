import { fillDisk, folderPerTest } from '../../../../test/builders/disk';
import { runsOf } from '../../../../test/builders/pastRuns';
import { aFormat } from '../../../../test/builders/records';
import { muteWarnings, startRace } from '../../../../test/builders/testRace';
import { settle } from '../../../../test/fakes/nodeClock';

muteWarnings();
const folder = folderPerTest();

let race;
const deleteAllData = () => race.services.eraser.deleteAllData();

beforeEach(async () => {
  race = await startRace({ databaseFile: folder.databaseFile() });
  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.quit();
});

async function raceUnsaved() {
  await fillDisk(race);
  await race.start(aFormat(), race.at('5:00'));
  await race.standUntil('10:00');
}

function asDouble(number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(number);
  return bytes;
}

describe.each([
  ['SQLite', asDouble],
  ['JSON', (number) => String(number).slice(0, 6)],
])('a coordinate, as %s stores it,', (_writer, bytesOf) => {
  let bytes;

  beforeEach(async () => {
    bytes = bytesOf((await race.rows('track_points')).at(-1).lat);
  });

  test('is on disk before "Delete all data"', () => {
    expect(folder.holds(bytes)).toBe(true);
  });

  test('is not after it', async () => {
    await deleteAllData();

    expect(folder.holds(bytes)).toBe(false);
  });
});

test('it removes exported files', async () => {
  await race.services.exporter.shareTrack(runsOf(race)[0], 'gpx');

  await deleteAllData();

  expect(race.phone.files.contents.size).toBe(0);
});

test('it makes a new installId', async () => {
  const [before] = await race.rows('settings');

  await deleteAllData();

  const [after] = await race.rows('settings');
  expect(after.install_id).not.toBe(before.install_id);
});

test('event ids start again', async () => {
  race.services.settings.change({ analytics: true });
  await race.start(aFormat(), race.at('5:00'));
  await race.quit();

  await deleteAllData();
  race.services.settings.change({ analytics: true });
  await race.start(aFormat(), race.at('5:00'));

  expect(race.phone.log.uploaded.map(({ id }) => id)).toEqual([1, 2, 1]);
});

test('it does not wait for a save to Health', async () => {
  race.devices.health.addYard = () => new Promise(() => {});
  void race.services.health.save(runsOf(race)[0]);
  await settle();

  void deleteAllData();
  await settle();

  expect(await race.rows('races')).toEqual([]);
});

test('it closes Race over', async () => {
  await deleteAllData();

  expect(race.live()).toBeNull();
});

describe('while the files are being deleted,', () => {
  async function meanwhile(act) {
    const { deleteAll } = race.devices.databaseFiles;
    race.devices.databaseFiles.deleteAll = () => Promise.resolve(act()).then(deleteAll);
    await deleteAllData();
  }

  test('a format that is saved is kept', async () => {
    await meanwhile(() => void race.services.formats.saveAsDefault(aFormat({ name: 'New' })));

    expect(await race.rows('formats')).toMatchObject([{ name: 'New' }]);
  });

  test('a race that is started is kept', async () => {
    await meanwhile(() => race.start(aFormat(), race.at('5:00')));

    expect(await race.rows('races')).toMatchObject([{ state: 'corral' }]);
  });
});

test('it works on a full disk, and the race that was never saved does not come back', async () => {
  await raceUnsaved();

  await deleteAllData();
  await race.waitUntil('11:00');

  expect(await race.rows('races')).toEqual([]);
});

describe('if it fails', () => {
  beforeEach(() => {
    race.devices.databaseFiles.deleteAll = () => Promise.reject(new Error('I/O'));
  });

  test('the runs still show', async () => {
    await deleteAllData();

    expect(runsOf(race)).toHaveLength(1);
  });

  test('unsaved changes are still saved later', async () => {
    await raceUnsaved();

    await deleteAllData();
    await race.waitUntil('11:00');

    expect(await race.rows('races')).toMatchObject([{ state: 'quit' }, { state: 'finished' }]);
  });
});

test('it does nothing during a race', async () => {
  await race.start(aFormat(), race.at('5:00'));

  await deleteAllData();

  expect(await race.rows('races')).toHaveLength(2);
});
