import { phoneWithRuns } from '../../../../test/builders/pastRuns';
import { readFit } from '../../../../test/builders/readers';
import { muteWarnings, startRace } from '../../../../test/builders/testRace';

muteWarnings();

function share(race, kind, onProgress) {
  const [run] = race.services.stores.history.getState().runs;
  return race.services.exporter.shareTrack(run, kind, onProgress);
}

test('a run with no points has nothing to export', async () => {
  const race = await startRace();
  await race.waitUntil('6:00');

  await share(race, 'gpx');

  expect(race.phone.log).toMatchObject({ toasts: ['Nothing to export.'], shared: [] });
});

test("a raced run's .fit holds its total distance", async () => {
  const race = await startRace();
  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.run({ metres: 100, from: '5:00', finishingAt: '5:20' });
  await race.quit();

  await share(race, 'fit');

  const { sessions } = await readFit(race.phone.log.shared[0].bytes);
  expect(sessions).toMatchObject([{ total_distance: 300, num_laps: 2 }]);
});

test('progress is reported after each yard', async () => {
  const race = await phoneWithRuns([3]);
  const shares = [];

  await share(race, 'gpx', (progress) => shares.push(progress));

  expect(shares).toEqual([0.25, 0.5, 0.75, 1]);
});

describe('a failure half-way', () => {
  let race;

  beforeEach(async () => {
    race = await phoneWithRuns([3]);
    const failNextRead = () =>
      jest.spyOn(race.phone.sql, 'getAllAsync').mockRejectedValueOnce(new Error('I/O'));
    await share(race, 'gpx', failNextRead);
  });

  test('shows a toast', () => {
    expect(race.phone.log.toasts).toEqual([expect.stringContaining("Couldn't export")]);
  });

  test('leaves no half-written file', () => {
    expect(race.phone.files.contents.size).toBe(0);
  });
});

test('a run whose last fixes are unsaved is not exported without them', async () => {
  const race = await startRace();
  await race.run({ metres: 100, finishingAt: '0:30' });
  jest.spyOn(race.phone.sql, 'runAsync').mockRejectedValue(new Error('disk is full'));
  await race.run({ metres: 101, finishingAt: '1:00' });
  await race.quit();

  await share(race, 'gpx');

  expect(race.phone.log.toasts.at(-1)).toContain("This run isn't saved yet");
});
