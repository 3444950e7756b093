import { cuesOfBell, soundsOf, TIMED_SOUNDS } from './phone/cues';
import { CLASSIC, PLATFORMS, startRace } from './phone/race';

/** No fix starts a dead app then. On Android a notification does, but it tracks nothing. */
const WHILE_USING = { answers: { backgroundLocation: 'refuse' } };

const titlesOnShow = (race) => race.phone.notifee.shown().map(({ title }) => title);

describe.each(PLATFORMS)('when the app has died on %s', (platform) => {
  test('notifications ring each cue on its second', async () => {
    const race = await startRace(platform, WHILE_USING);

    race.phone.kill();
    await race.waitUntil('0:01');

    expect(race.heardSince('-5:00')).toEqual(
      expect.arrayContaining(cuesOfBell('0:00', 'notification')),
    );
  });

  test('the bell rings through a Focus or Do Not Disturb', async () => {
    const race = await startRace(platform, { ...WHILE_USING, isFocusOn: true });

    race.phone.kill();
    await race.waitUntil('0:30');

    expect(race.heard('cowbell')).toEqual(['0:00 cowbell by notification']);
  });

  test('"Tracking stopped" rings ten times', async () => {
    const race = await startRace(platform, { ...WHILE_USING, format: CLASSIC });
    await race.run({ metres: 300, from: '0:00', until: '2:00' });

    race.phone.kill();
    await race.waitUntil('30:00');

    expect(race.heard('tracking_stopped')).toHaveLength(10);
  });

  test('"Tracking stopped" stays on the lock screen until the runner sees it', async () => {
    const race = await startRace(platform, { ...WHILE_USING, format: CLASSIC });
    await race.run({ metres: 300, from: '0:00', until: '2:00' });

    race.phone.kill();
    await race.waitUntil('50:00');

    expect(titlesOnShow(race)).toContain('Tracking stopped. Open Loneyard.');
  });

  test('"Tracking stopped" leaves the lock screen once tracking has resumed', async () => {
    const race = await startRace(platform, { ...WHILE_USING, format: CLASSIC });
    await race.run({ metres: 300, from: '0:00', until: '2:00' });
    race.phone.kill();
    await race.run({ metres: 600, from: '2:00', until: '6:00' });

    race.phone.open();
    await race.run({ metres: 25, from: '6:00', until: '6:10' });

    expect(titlesOnShow(race)).not.toContain('Tracking stopped. Open Loneyard.');
  });
});

describe('when the app has died on Android', () => {
  test('the bell rings in vibrate mode', async () => {
    const race = await startRace('android', { ...WHILE_USING, isRingerOn: false });

    race.phone.kill();
    await race.waitUntil('0:30');

    expect(race.heard('cowbell')).toEqual(['0:00 cowbell by notification']);
  });

  test('a tap on any notification opens the app', async () => {
    const race = await startRace('android', WHILE_USING);

    race.phone.kill();
    await race.waitUntil('0:30');

    const actions = race.phone.notifee.shown().map(({ android }) => android.pressAction?.id);
    expect(new Set(actions)).toEqual(new Set(['default']));
  });

  test('a bell that has rung leaves the screen after ten minutes', async () => {
    const race = await startRace('android', { ...WHILE_USING, format: CLASSIC });

    race.phone.kill();
    await race.waitUntil('10:01');

    expect(titlesOnShow(race)).not.toContain('The bell');
  });
});

test("Android's settings no longer list the bell's channel of version 1.0", async () => {
  const race = await startRace('android');
  race.phone.kill();
  race.phone.notifee.createChannel({ id: 'bell', sound: 'cowbell' });

  race.phone.open();
  await race.waitUntil('-3:30');

  expect(race.phone.notifee.channels().map(({ id }) => id)).not.toContain('bell');
});

describe.each(PLATFORMS)('while the app lives on %s', (platform) => {
  test.each([150, 500])('each cue sounds once at %i ms a notifee call', async (ms) => {
    const latencyMs = (name) => (name.startsWith('notifee') ? ms : 20);
    const race = await startRace(platform, { latencyMs });

    await race.run({ metres: 240, from: '0:00', until: '1:20' });
    await race.waitUntil('5:30');

    expect(race.heardSince('1:30')).toEqual(cuesOfBell('5:00', 'audio'));
  });

  test('each cue sounds once when every call, wake-ups too, takes 500 ms', async () => {
    const race = await startRace(platform, { latencyMs: () => 500 });

    await race.waitUntil('0:30');

    expect(soundsOf(race.heardSince('-5:00'))).toEqual(TIMED_SOUNDS);
  });

  test.each(['notifee.createTrigger', 'notifee.cancel'])(
    "a call to %s that never answers holds up no later bell's backup",
    async (call) => {
      const race = await startRace(platform, WHILE_USING);
      race.hangOnce(call);
      await race.run({ metres: 240, from: '0:00', until: '1:20' });
      await race.run({ metres: 240, from: '5:00', until: '6:20' });

      race.phone.kill();
      await race.waitUntil('15:01');

      expect(race.heard('cowbell')).toContain('15:00 cowbell by notification');
    },
  );

  test('refused bookings are tried again at a calm rate', async () => {
    const race = await startRace(platform, { format: CLASSIC });

    race.fail('notifee.createTrigger');
    await race.run({ metres: 1500, from: '0:00', until: '10:00' });

    expect(race.callsSince('0:00', 'notifee.createTrigger').length).toBeLessThanOrEqual(150);
  });

  test('"Tracking stopped" does not ring because bookings are refused', async () => {
    const race = await startRace(platform, { format: CLASSIC });

    race.fail('notifee.createTrigger');
    await race.run({ metres: 1500, from: '0:00', until: '10:00' });

    expect(race.heard('tracking_stopped')).toEqual([]);
  });

  test('a refused booking is made once the phone takes it', async () => {
    const race = await startRace(platform, WHILE_USING);
    race.fail('notifee.createTrigger');
    await race.run({ metres: 240, from: '0:00', until: '1:20' });

    race.mend();
    await race.waitUntil('2:30');
    race.phone.kill();
    await race.waitUntil('10:01');

    expect(race.heard('cowbell')).toContain('10:00 cowbell by notification');
  });

  test('a cancel that fails at a quit is tried again', async () => {
    const race = await startRace(platform, { format: CLASSIC });
    await race.run({ metres: 300, from: '0:00', until: '2:00' });
    race.phone.open();
    await race.waitUntil('2:05');

    race.fail('notifee.cancel');
    race.quit();
    await race.waitUntil('2:07');
    race.mend();
    await race.waitUntil('130:00');

    expect(race.heardSince('2:05')).toEqual([]);
  });

  test('the notice that location is off leaves the lock screen once it is on again', async () => {
    const race = await startRace(platform, { format: CLASSIC });
    await race.run({ metres: 300, from: '0:00', until: '2:00' });
    race.phone.location.switchOff();
    await race.waitUntil('2:40');
    expect(titlesOnShow(race)).toContain("Distance can't be tracked");

    race.phone.location.switchOn();
    await race.run({ metres: 75, from: '2:40', until: '3:10' });

    expect(titlesOnShow(race)).not.toContain("Distance can't be tracked");
  });
});
