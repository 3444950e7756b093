import { readFileSync } from 'node:fs';
import { movingSpeedMps, speedMps } from '../../src/race/distance/pace';
import { launchPhone } from '../builders/testRace';
import { openNodeSqlite } from '../fakes/nodeSqlite';

// The dump's race began its first yard at 5:00 and is 120 m in. These put it at other moments.
const NO_START_YET = `
  DELETE FROM track_points WHERE race_key = 2 AND sequence > 1;
  UPDATE track_points SET accuracy_m = 90, accepted = 0 WHERE race_key = 2;
  UPDATE yards SET distance_m = 0 WHERE race_key = 2;
  UPDATE races SET total_distance_m = 0 WHERE key = 2;
  UPDATE live_race SET progress = json_set(progress, '$.lastUsableFixAt', progress ->> '$.restFix.t',
    '$.odometer', json('{"distanceM":0,"pointCount":2,"start":null,"track":null,"jump":null}'));
`;
const CACHED_CHAIR = `${NO_START_YET}
  UPDATE live_race SET progress = json_set(progress, '$.restFix.t', progress ->> '$.createdAt' - 1);
`;
const RESTING = `
  UPDATE yards SET status = 'done', finished_at = start_at + 30000 WHERE race_key = 2;
  UPDATE races SET state = 'corral', yards_completed = 1,
    format_snapshot = json_set(format_snapshot, '$.yardDistanceM', 120) WHERE key = 2;
  UPDATE live_race SET progress = json_set(progress,
    '$.restFix', json_patch(progress -> '$.restFix', progress -> '$.odometer.track.tip'));
`;
const ON_RACE_OVER = `
  UPDATE yards SET status = 'missed' WHERE race_key = 2;
  UPDATE races SET state = 'quit', end_reason = 'quit', ended_at = first_bell_at + 30000
    WHERE key = 2;
`;

async function upgrade(changes = '') {
  const sql = openNodeSqlite();
  await sql.execAsync(readFileSync(require.resolve('./version1.sql'), 'utf8') + changes);
  const race = await launchPhone();
  race.kill();
  // Brings the clock and the runner to where they were.
  await race.run({ metres: 201, finishingAt: '0:40' });
  await race.run({ metres: 120, from: '5:00', finishingAt: '5:30' });
  await race.launch({ devices: { openDatabase: async () => sql } });
  return { race, sql };
}

describe('in mid-yard', () => {
  test('the way run during the upgrade counts', async () => {
    const { race } = await upgrade();
    const [, afterGap] = race.runner.fixesUntil(race.at('6:00'), 50, Infinity);
    await race.waitUntil('6:00');
    await race.phone.deliver([afterGap]);

    await race.run({ metres: 10, finishingAt: '6:05' });

    expect(race.yard().distanceM).toBeCloseTo(180);
  });

  test('a wild first fix adds nothing', async () => {
    const { race } = await upgrade();
    await race.waitUntil('5:31');
    await race.phone.deliver([{ ...race.runner.fixHere(race.at('5:31')), lon: 4.87 }]);

    await race.run({ metres: 30, from: '5:32', finishingAt: '5:42' });

    expect(race.yard().distanceM).toBeCloseTo(150);
  });

  test('the pace is kept', async () => {
    const { race } = await upgrade();

    expect(speedMps(race.live().odometer, race.at('5:30'))).toBeCloseTo(4);
  });

  test('the average speed covers the whole yard', async () => {
    const { race } = await upgrade();

    await race.run({ metres: 60, finishingAt: '6:00' });

    expect(movingSpeedMps(race.live().odometer)).toBeCloseTo(3);
  });
});

describe('in a yard with no start yet', () => {
  test('the yard starts at the chair', async () => {
    const { race } = await upgrade(NO_START_YET);

    await race.run({ metres: 20, finishingAt: '5:35' });

    expect(race.yard().distanceM).toBeCloseTo(140);
  });

  test('its unusable fixes stay stored', async () => {
    const { race, sql } = await upgrade(NO_START_YET);

    await race.run({ metres: 20, finishingAt: '5:35' });

    expect(
      await sql.getAllAsync('SELECT t FROM track_points WHERE accuracy_m = 90', []),
    ).toHaveLength(2);
  });

  test('a fix from before the race is no chair', async () => {
    const { race } = await upgrade(CACHED_CHAIR);

    await race.run({ metres: 20, finishingAt: '5:35' });

    expect(race.yard().distanceM).toBeCloseTo(20);
  });
});

test('after a rest, a yard whose first fix is late starts at the last finish', async () => {
  const { race } = await upgrade(RESTING);
  await race.waitUntil('10:00');
  const fixes = race.runner.fixesUntil(race.at('10:30'), 90);
  await race.waitUntil('10:30');

  await race.phone.deliver(fixes.slice(20));

  expect(race.live().race.totalDistanceM).toBeCloseTo(210);
});

test('an ended race still opens on Race over', async () => {
  const { race } = await upgrade(ON_RACE_OVER);

  expect(race.live().race).toMatchObject({ endReason: 'quit', endedAt: race.at('5:30') });
});

test('a stop before the upgrade does not count as slow running', async () => {
  const { race } = await upgrade(`
    UPDATE track_points SET t = t - 200000 WHERE race_key = 2 AND sequence = 0;
    UPDATE live_race SET progress = json_set(progress,
      '$.odometer.track.origin.t', progress ->> '$.odometer.track.origin.t' - 200000);
  `);

  await race.run({ metres: 40, finishingAt: '5:40' });

  expect(movingSpeedMps(race.live().odometer)).toBeGreaterThan(2.5);
});
