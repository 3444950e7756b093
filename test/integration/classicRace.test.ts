import { soundsOf, TIMED_SOUNDS } from './phone/cues';
import { CLASSIC, PLATFORMS, startRace } from './phone/race';

async function runYards(race, count) {
  for (let hour = 0; hour < count; hour++) {
    await race.run({ metres: 6840, from: `${60 * hour}:00`, until: `${60 * hour + 50}:00` });
  }
  await race.waitUntil(`${60 * count}:30`);
}

/** Park and Miller's generator, so that every run of the test is the same. */
function seededLatency(seed, leastMs, mostMs) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return leastMs + (state % (mostMs - leastMs + 1));
  };
}

describe.each(PLATFORMS)('24 classic yards on %s, with calls taking 5 to 500 ms', (platform) => {
  let race;

  beforeAll(async () => {
    race = await startRace(platform, { format: CLASSIC, latencyMs: seededLatency(2027, 5, 500) });
    await runYards(race, 24);
  });

  test('each yard is done', () => {
    expect(race.yardsCompleted()).toBe(24);
  });

  test('each cue is heard once, and no alert at all', () => {
    const ofEachYard = Array(24).fill(['finish', ...TIMED_SOUNDS]);

    // The system's own sound is the iPhone's reminder to renew its lock screen.
    const cues = soundsOf(race.heardSince('-5:00')).filter((sound) => sound !== 'default');
    expect(cues).toEqual([TIMED_SOUNDS, ...ofEachYard].flat());
  });

  test('each bell is heard within its second', () => {
    const bells = Array.from({ length: 25 }, (_, hour) => `${60 * hour}:00 cowbell by audio`);

    expect(race.heard('cowbell')).toEqual(bells);
  });
});

describe.each(PLATFORMS)('an hour of a live classic race on %s', (platform) => {
  let race;

  beforeAll(async () => {
    race = await startRace(platform, { format: CLASSIC });
    await runYards(race, 1);
  });

  test("makes at most 400 notifee calls, the lock screen's apart", () => {
    const isForLockScreen = ({ args }) => args[0]?.id === 'raceClock';

    const calls = race.callsSince('0:30', 'notifee').filter((call) => !isForLockScreen(call));

    expect(calls.length).toBeLessThanOrEqual(400);
  });

  test('never has more than 24 notifications pending', () => {
    expect(race.phone.notifee.mostPending()).toBeLessThanOrEqual(24);
  });
});
