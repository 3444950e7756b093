import { at, CLASSIC, startRace } from './phone/race';

const ongoing = (race) => race.phone.notifee.shown().filter(({ android }) => android.ongoing);

describe("the iPhone's lock screen", () => {
  test('counts down to the bell, and knows the cutoff that follows', async () => {
    const race = await startRace('ios');

    expect(race.phone.activities.glances()).toMatchObject([
      { current: { countdownTo: at('0:00') }, afterBell: { countdownTo: at('5:00') } },
    ]);
  });

  test('switches to the time left at the bell', async () => {
    const race = await startRace('ios');

    await race.waitUntil('0:01');

    expect(race.phone.activities.glances()).toMatchObject([
      { current: { title: 'Yard 1', countdownTo: at('5:00') } },
    ]);
  });

  test('shows one activity after a crash', async () => {
    const race = await startRace('ios');

    race.phone.kill();
    race.phone.open();
    await race.waitUntil('-3:30');

    expect(race.phone.activities.glances()).toHaveLength(1);
  });

  test('is cleared by a quit', async () => {
    const race = await startRace('ios');

    race.phone.open();
    race.quit();
    await race.waitUntil('-3:30');

    expect(race.phone.activities.glances()).toEqual([]);
  });
});

describe("Android's lock screen", () => {
  test('counts down to the bell, for anyone who looks', async () => {
    const race = await startRace('android');

    const PUBLIC = 1;
    expect(ongoing(race)).toMatchObject([
      {
        android: {
          timestamp: at('0:00'),
          showChronometer: true,
          chronometerDirection: 'down',
          visibility: PUBLIC,
        },
      },
    ]);
  });

  test('switches to the time left at the bell', async () => {
    const race = await startRace('android');

    await race.waitUntil('0:01');

    expect(ongoing(race)).toMatchObject([{ title: 'Yard 1', android: { timestamp: at('5:00') } }]);
  });

  test('is cleared by a quit', async () => {
    const race = await startRace('android');

    race.phone.open();
    race.quit();
    await race.waitUntil('-3:30');

    expect(ongoing(race)).toEqual([]);
  });

  test('creates its channel once', async () => {
    const race = await startRace('android');

    await race.waitUntil('0:30');

    expect(race.callsSince('-5:00', 'notifee.createChannel')).toHaveLength(1);
  });

  test('has no countdown while it waits for the fixes of a finish', async () => {
    const race = await startRace('android', { seesTheSky: false });

    await race.waitUntil('5:10');

    expect(ongoing(race)).toMatchObject([{ android: { showChronometer: false } }]);
  });

  test('does not count on for an app that has died', async () => {
    // With neither of these, nothing starts the app again.
    const race = await startRace('android', {
      answers: { backgroundLocation: 'refuse' },
      allowsExactAlarms: false,
    });

    race.phone.kill();
    await race.waitUntil('5:00');

    expect(ongoing(race)).toEqual([]);
  });
});

describe('the watch', () => {
  test('is told when to tap for the bell', async () => {
    const race = await startRace('ios');

    expect(race.phone.watch.latest().taps).toContainEqual(
      expect.objectContaining({ kind: 'bell', at: at('0:00') }),
    );
  });

  test('is told to tap for a finish', async () => {
    const race = await startRace('ios');

    await race.run({ metres: 210, from: '0:00', until: '1:10' });

    expect(race.phone.watch.latest().taps.map(({ kind }) => kind)).toContain('finish');
  });

  test('is told to tap for a miss', async () => {
    const race = await startRace('ios');

    await race.waitUntil('5:03');

    expect(race.phone.watch.latest().taps.map(({ kind }) => kind)).toContain('missed');
  });
});

describe.each([
  {
    display: "the iPhone's lock screen",
    platform: 'ios',
    call: 'activity.update',
    distanceOn: ({ phone }) => phone.activities.glances()[0].current.distance,
  },
  {
    display: "Android's lock screen",
    platform: 'android',
    call: 'notifee.displayNotification',
    distanceOn: (race) => ongoing(race)[0].body,
  },
  {
    display: 'the watch',
    platform: 'ios',
    call: 'watch.send',
    distanceOn: ({ phone }) => phone.watch.latest().glance.current.distance,
  },
])('$display', ({ platform, call, distanceOn }) => {
  test('follows the distance during a yard', async () => {
    const race = await startRace(platform, { format: CLASSIC });

    await race.run({ metres: 750, from: '0:00', until: '5:00' });
    await race.waitUntil('6:00');

    expect(distanceOn(race)).toBe('5.96 km to go');
  });

  test('catches up within a minute of a call that never answers', async () => {
    const race = await startRace(platform, { format: CLASSIC });
    await race.run({ metres: 650, from: '0:00', until: '4:20' });

    race.hangOnce(call);
    await race.run({ metres: 100, from: '4:20', until: '5:00' });
    await race.waitUntil('6:00');

    expect(distanceOn(race)).toBe('5.96 km to go');
  });
});
