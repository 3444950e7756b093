import { sampleTrail, saveSampleRun } from '../../../../dev/standIns/sampleRun';
import { phoneWithRuns, runsOf } from '../../../../test/builders/pastRuns';
import { launchPhone, startRace } from '../../../../test/builders/testRace';
import { metresBetween } from '../../../race/distance/geodesic';
import { HOUR_MS } from '../../../utils/time';

const lengthOf = (line) =>
  line.slice(1).reduce((sum, to, i) => sum + metresBetween(line[i], to), 0);

test('runs are newest first', async () => {
  expect(runsOf(await phoneWithRuns([3, 5, 4])).map(({ id }) => id)).toEqual([
    'run-3',
    'run-2',
    'run-1',
  ]);
});

test.each(['{"name":', 'null', '{}'])(
  'a run whose format reads %s hides no other run',
  async (json) => {
    const race = await phoneWithRuns([3, 5]);
    await race.phone.sql.runAsync("UPDATE races SET format_snapshot = ? WHERE id = 'run-1'", [
      json,
    ]);

    await race.relaunch();

    expect(runsOf(race)).toMatchObject([{ id: 'run-2' }]);
  },
);

test('a run keeps the time zone of its first bell', async () => {
  const race = await startRace({ utcOffsetMs: () => 13 * HOUR_MS });
  await race.standUntil('5:00');
  race.phone.changeZone(0);

  await race.relaunch();

  expect(runsOf(race)).toMatchObject([{ utcOffsetMs: 13 * HOUR_MS }]);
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
