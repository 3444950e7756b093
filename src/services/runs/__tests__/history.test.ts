import { sampleTrail, saveSampleRun } from '../../../../dev/standIns/sampleRun';
import { phoneWithRuns } from '../../../../test/builders/pastRuns';
import { launchPhone, muteWarnings } from '../../../../test/builders/testRace';
import { metresBetween } from '../../../race/distance/geodesic';

muteWarnings();

const runsOf = (race) => race.services.stores.history.getState().runs;
const lengthOf = (line) =>
  line.slice(1).reduce((sum, to, i) => sum + metresBetween(line[i], to), 0);

test('runs are newest first', async () => {
  expect(runsOf(await phoneWithRuns([3, 5, 4])).map(({ id }) => id)).toEqual([
    'run-3',
    'run-2',
    'run-1',
  ]);
});

test('a deleted run is still gone at the next launch', async () => {
  const race = await phoneWithRuns([3, 5]);

  await race.services.history.remove(runsOf(race)[0]);
  await race.relaunch();

  expect(runsOf(race)).toMatchObject([{ yardsCompleted: 3 }]);
});

test('a deleted run leaves the list without waiting for the disk', async () => {
  const race = await phoneWithRuns([3]);
  jest.spyOn(race.phone.sql, 'runAsync').mockReturnValue(new Promise(() => {}));

  void race.services.history.remove(runsOf(race)[0]);

  expect(runsOf(race)).toEqual([]);
});

test('a run that could not be deleted returns to its place', async () => {
  const race = await phoneWithRuns([3, 5]);
  jest.spyOn(race.phone.sql, 'runAsync').mockRejectedValue(new Error('I/O'));

  await race.services.history.remove(runsOf(race)[0]);

  expect(runsOf(race).map(({ id }) => id)).toEqual(['run-2', 'run-1']);
});

describe('the route of 120 yards', () => {
  let lines;

  beforeAll(async () => {
    const race = await launchPhone();
    await saveSampleRun(race.phone.sql, {
      id: 'long',
      firstBellAt: 0,
      yardsCompleted: 120,
      pointsPerYard: 600,
    });
    lines = await race.services.history.loadRoute('long');
  });

  test('has at most 2,000 points', () => {
    expect(lines.flat().length).toBeLessThanOrEqual(2000);
  });

  test("keeps the loop's bends, and so its length", () => {
    expect(lengthOf(lines[0]) / lengthOf(sampleTrail(6706, 600))).toBeGreaterThan(0.995);
  });
});
