import { aFormat } from '../../../../test/builders/records';
import { launchPhone, muteWarnings, startRace } from '../../../../test/builders/testRace';

test('tracking stays on through a rest', async () => {
  const race = await startRace();

  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.waitUntil('4:00');

  expect(race.phone.state.isTracking).toBe(true);
});

test('tracking stops at a quit', async () => {
  const race = await startRace();
  await race.waitUntil('1:00');

  await race.quit();

  expect(race.phone.state.isTracking).toBe(false);
});

test.each([
  ['5:14', true],
  ['5:15', false],
])('after a miss at 5:00, tracking at %s is %s', async (time, isTracking) => {
  const race = await startRace();

  await race.standUntil(time);

  expect(race.phone.state.isTracking).toBe(isTracking);
});

test('a launch with no race stops tracking that was left on', async () => {
  const race = await launchPhone();
  race.phone.state.isTracking = true;

  await race.relaunch();

  expect(race.phone.state.isTracking).toBe(false);
});

test('tracking is not started from the background', async () => {
  const race = await startRace();
  race.kill();
  race.phone.state.isTracking = false;

  await race.launch({ inForeground: false });

  expect(race.phone.state.isTracking).toBe(false);
});

test('a return to the foreground starts tracking again', async () => {
  const race = await startRace();
  await race.setForeground(false);
  race.phone.state.isTracking = false;

  await race.setForeground(true);

  expect(race.phone.state.isTracking).toBe(true);
});

describe('tracking that fails to start', () => {
  muteWarnings();

  const NOTICE = { body: expect.stringContaining("GPS couldn't start") };

  test('is reported to the runner, once', async () => {
    const race = await launchPhone();
    jest.spyOn(race.devices.location, 'start').mockRejectedValue(new Error('refused'));

    await race.start(aFormat());
    await race.waitUntil('0:00');

    expect(race.phone.notifications.shown).toMatchObject([NOTICE]);
  });

  test('is reported when the phone was locked just after the tap on Start', async () => {
    const race = await launchPhone();

    await Promise.all([race.start(aFormat()), race.setForeground(false)]);

    expect(race.phone.notifications.shown).toMatchObject([NOTICE]);
  });

  test('is reported after a stray batch from the race before', async () => {
    const race = await startRace();
    await race.quit();
    await race.process.locationListeners[0].onFixes([race.runner.fixHere(race.clock.now())]);
    jest.spyOn(race.devices.location, 'start').mockRejectedValue(new Error('refused'));

    await race.start(aFormat());

    expect(race.phone.notifications.shown).toMatchObject([NOTICE]);
  });

  test('is not reported if GPS is on already', async () => {
    const race = await startRace();
    await race.setForeground(false);
    jest.spyOn(race.devices.location, 'start').mockRejectedValue(new Error('refused'));

    await race.setForeground(true);

    expect(race.phone.notifications.shown).toEqual([]);
  });

  test('is tried again while the app is open', async () => {
    const race = await launchPhone();
    jest.spyOn(race.devices.location, 'start').mockRejectedValueOnce(new Error('refused'));

    await race.start(aFormat());
    await race.waitUntil('-3:50');

    expect(race.phone.state.isTracking).toBe(true);
  });
});

describe('location revoked mid-yard, with the phone in a pocket', () => {
  let race;

  beforeEach(async () => {
    race = await startRace();
    await race.run({ metres: 60, finishingAt: '0:20' });
    await race.setForeground(false);
    race.phone.state.permissions.location = 'switchedOff';
    await race.waitUntil('5:30');
  });

  test('is named aloud', () => {
    expect(race.spoken()).toContain('No GPS. Location is switched off');
  });

  test('is not blamed on the sky', () => {
    expect(race.spoken()).not.toContain('No GPS. Find open sky');
  });

  test('sounds within 10 s, and then as any loss of GPS does', () => {
    expect(race.playedAt('noGps')).toEqual(['0:30', '1:20', '3:20']);
  });

  test('shows a notice that names the cause', () => {
    expect(race.phone.notifications.shown).toMatchObject([
      { body: expect.stringContaining('switched off') },
    ]);
  });

  test('does not stop the clock', () => {
    expect(race.heard('bell')).toEqual(['0:00 bell by audio', '5:00 bell by audio']);
  });
});

describe('location that is switched off and on again, with the phone in a pocket', () => {
  let race;

  beforeEach(async () => {
    race = await startRace({ yardDistanceM: 1000, intervalMin: 20 });
    await race.run({ metres: 60, finishingAt: '0:20' });
    await race.setForeground(false);
    race.phone.state.permissions.location = 'switchedOff';
    await race.waitUntil('0:50');
    race.phone.state.permissions.location = 'granted';
    await race.run({ metres: 60, finishingAt: '1:10' });
  });

  test('is known to be back', () => {
    expect(race.services.stores.permissions.getState().status.location).toBe('granted');
  });

  test('is said to be back', () => {
    expect(race.playedAt('gpsBack')).toHaveLength(1);
  });

  test('leaves the lock screen', () => {
    expect(race.noticeIds()).toEqual([]);
  });

  test('is told again when it is lost again', async () => {
    race.phone.state.permissions.location = 'switchedOff';

    await race.waitUntil('1:40');

    expect(
      race.spoken().filter((text) => text === 'No GPS. Location is switched off'),
    ).toHaveLength(2);
  });
});

test('a location error names its cause at once', async () => {
  const race = await startRace({ platform: 'ios' });
  race.phone.state.permissions.location = 'denied';

  await race.phone.failLocation();

  expect(race.phone.notifications.shown).toMatchObject([
    { body: expect.stringContaining("isn't allowed") },
  ]);
});

test('a launch that finds the race over does not start GPS', async () => {
  const race = await startRace();
  race.kill();
  race.phone.state.isTracking = false;
  await race.waitUntil('30:00');

  await race.launch();

  expect(race.phone.state.isTracking).toBe(false);
});

test('with no race, location that is switched off raises no alarm', async () => {
  const race = await launchPhone();
  await race.setForeground(false);
  race.phone.state.permissions.location = 'switchedOff';

  await race.setForeground(true);

  expect(race.phone.log.heard).toEqual([]);
});
