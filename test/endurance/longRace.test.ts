import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { startRace } from '../builders/testRace';

const YARDS = 120;
const SECONDS_BEFORE_BELL = {
  threeMinutes: 180,
  twoMinutes: 120,
  oneMinute: 60,
  countdown: 3,
  bell: 0,
};

describe('a classic race of 120 yards', () => {
  let race;
  let mostPending = 0;
  const heldInEachRest = [];

  beforeAll(async () => {
    race = await startRace({ yardDistanceM: 6706, intervalMin: 60 });
    const { notifications } = race.devices;
    const { book } = notifications;
    notifications.book = async (booking) => {
      await book(booking);
      mostPending = Math.max(mostPending, race.phone.notifications.pending().length);
    };
    await race.setForeground(false);

    for (let yard = 0; yard < YARDS; yard++) {
      const bellAt = race.at('0:00') + yard * HOUR_MS;
      await race.clock.advanceTo(bellAt);
      // From 50 to 59 minutes, so that some yards end among the whistles.
      await race.runner.runUntil(bellAt + (50 + (yard % 10)) * MINUTE_MS, 6707, 10_000);
      await race.clock.advanceTo(bellAt + 59.5 * MINUTE_MS);
      heldInEachRest.push([race.process.wakeUpCount(), race.process.listenerCount()]);
    }
    await race.quit();
    await race.waitUntil('123:00:00');
  });

  test('is stored with every yard', async () => {
    expect(await race.rows('races')).toMatchObject([
      { yards_completed: YARDS, total_distance_m: YARDS * 6706 },
    ]);
  });

  test('plays every timed cue exactly once, at its instant', () => {
    const expected = Array.from({ length: YARDS }).flatMap((_, yard) =>
      Object.entries(SECONDS_BEFORE_BELL).map(([kind, seconds]) => ({
        at: race.at('0:00') + yard * HOUR_MS - seconds * 1000,
        kind,
        by: 'audio',
      })),
    );

    const heard = race.phone.log.heard.filter(
      ({ kind, at }) => kind !== 'finish' && at <= race.at('119:00:00'),
    );

    expect(heard).toEqual(expected);
  });

  test('never has more than 21 notifications pending', () => {
    expect(mostPending).toBe(21);
  });

  test('holds as many wake-ups and listeners in every rest as in the first', () => {
    expect(heldInEachRest).toEqual(Array(YARDS).fill(heldInEachRest[0]));
  });

  test('leaves no wake-up behind', () => {
    expect(race.process.wakeUpCount()).toBe(0);
  });
});
