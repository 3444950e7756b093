import { phoneWithRuns } from '../../../../test/builders/pastRuns';
import { readFit } from '../../../../test/builders/readers';
import { muteWarnings, startRace } from '../../../../test/builders/testRace';
import { durationText } from '../../../utils/timeText';

muteWarnings();

function share(race, kind) {
  const [run] = race.services.stores.history.getState().runs;
  return race.services.exporter.shareTrack(run, kind);
}

function onProgress(race, listener) {
  race.services.stores.transfers.subscribe(({ byRunId }) => listener(byRunId['run-1']?.percent));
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

test('two yards of 47:28 and one in the chair are 1:34:56 of running', async () => {
  const race = await startRace({ intervalMin: 60 });
  await race.run({ metres: 200.1, from: '46:28', finishingAt: '47:28' });
  await race.run({ metres: 200.1, from: '1:46:28', finishingAt: '1:47:28' });
  await race.waitUntil('3:01:00');

  await share(race, 'fit');

  const { sessions } = await readFit(race.phone.log.shared[0].bytes);
  expect(durationText(sessions[0].total_timer_time * 1000)).toBe('1:34:56');
});

test('progress is reported after each yard, and then cleared', async () => {
  const race = await phoneWithRuns([3]);
  const percents = [];
  onProgress(race, (percent) => percents.push(percent));

  await share(race, 'gpx');

  expect(percents).toEqual([0, 25, 50, 75, 100, undefined]);
});

test('a run that is being exported is not exported again', async () => {
  const race = await phoneWithRuns([3]);

  await Promise.all([share(race, 'gpx'), share(race, 'gpx')]);

  expect(race.phone.log.shared).toHaveLength(1);
});

describe('a failure half-way', () => {
  let race;

  beforeEach(async () => {
    race = await phoneWithRuns([3]);
    const failNextRead = () =>
      jest.spyOn(race.phone.sql, 'getAllAsync').mockRejectedValueOnce(new Error('I/O'));
    onProgress(race, (percent) => percent === 50 && failNextRead());
    await share(race, 'gpx');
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

test('no two records of a .fit share a second when the phone took two fixes a second', async () => {
  const race = await startRace();
  await race.waitUntil('0:00');
  await race.runner.runUntil(race.at('0:30'), 201, 500);
  await race.quit();

  await share(race, 'fit');

  const { records } = await readFit(race.phone.log.shared[0].bytes);
  const times = records.map(({ timestamp }) => Number(timestamp));
  expect(times).toEqual([...new Set(times)]);
});

describe('after the clock has stepped back to before the bell, time never runs backwards', () => {
  let race;
  const sorted = (times) => [...times].sort((a, b) => a - b);

  beforeEach(async () => {
    race = await startRace({ platform: 'ios' });
    await race.run({ metres: 60, finishingAt: '0:20' });
    race.clock.stepBack(30_000);
    await race.runner.runUntil(race.at('0:40'), 150);
    await race.quit();
  });

  test('in a .fit', async () => {
    await share(race, 'fit');

    const { records } = await readFit(race.phone.log.shared[0].bytes);
    const times = records.map(({ timestamp }) => Number(timestamp));
    expect(times).toEqual(sorted(times));
  });

  test('in Health', async () => {
    await race.services.health.save(race.live().race);

    const times = race.phone.companions.health.workouts()[0].yards[0].route.map(({ t }) => t);
    expect(times).toEqual(sorted(times));
  });
});
