import { muteWarnings, startRace } from '../../../../test/builders/testRace';

const pendingIds = (race) => race.phone.notifications.pending().map(({ id }) => id);

test('a dead app rings the next two bells by notification, on the second', async () => {
  const race = await startRace();
  await race.waitUntil('0:10');

  race.kill();
  await race.waitUntil('30:00');

  expect(race.heard('bell')).toEqual([
    '0:00 bell by audio',
    '5:00 bell by notification',
    '10:00 bell by notification',
  ]);
});

test('a cue that the app has played has its notification cancelled', async () => {
  const race = await startRace();

  await race.waitUntil('0:00');

  expect(race.phone.notifications.cancelledIds).toContain('bell-1');
});

test('an app that dies after taking a bell over still rings it, 2 s late', async () => {
  const race = await startRace();
  await race.waitUntil('-0:00.2');

  race.kill();
  await race.waitUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:02 bell by notification']);
});

test('a launch within those 2 s leaves that bell to ring', async () => {
  const race = await startRace();
  await race.waitUntil('-0:00.2');
  race.kill();

  await race.waitUntil('0:00.5');
  await race.launch();
  await race.waitUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:02 bell by notification']);
});

test('a launch seconds before a bell rings it once, with no fix to help', async () => {
  const race = await startRace();
  await race.waitUntil('-0:02');

  await race.relaunch();
  await race.waitUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:00 bell by audio']);
});

test('an Android process started in the background leaves the notification on its instant', async () => {
  const race = await startRace();
  race.kill();

  await race.launch({ inForeground: false });
  await race.waitUntil('0:30');

  expect(race.heard('bell')).toContain('0:00 bell by notification');
});

test('an iOS process started in the background rings the bell once', async () => {
  const race = await startRace({ platform: 'ios' });
  race.kill();

  await race.launch({ inForeground: false });
  await race.standUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:00 bell by audio']);
});

test('a launch books again what a force stop dropped', async () => {
  const race = await startRace();
  await race.devices.notifications.cancelAll();

  await race.relaunch();

  expect(pendingIds(race)).toEqual(expect.arrayContaining(['bell-1', 'bell-2']));
});

test('a return from settings books again what a missing permission dropped', async () => {
  const race = await startRace();
  await race.setForeground(false);
  await race.devices.notifications.cancelAll();

  await race.setForeground(true);

  expect(pendingIds(race)).toEqual(expect.arrayContaining(['bell-1', 'bell-2']));
});

describe('"Tracking stopped"', () => {
  test('is always booked between 60 and 120 s ahead', async () => {
    const race = await startRace();
    const aheadMs = [];

    for (let now = race.at('-4:00'); now < race.at('4:00'); now += 700) {
      await race.clock.advanceTo(now);
      const alert = race.phone.notifications.pending().find(({ id }) => id === 'trackingStopped');
      aheadMs.push(alert.at - now);
    }

    expect(aheadMs.filter((ms) => ms < 60_000 || ms > 120_000)).toEqual([]);
  });

  test('sounds once after the app has died, clear of any whistle', async () => {
    const race = await startRace();
    await race.waitUntil('0:20');

    race.kill();
    await race.waitUntil('30:00');

    expect(race.heard('trackingStopped')).toEqual(['2:15 trackingStopped by notification']);
  });

  test('is not booked again by a process that its own ringing started', async () => {
    const race = await startRace();
    await race.waitUntil('0:20');
    race.kill();
    await race.waitUntil('2:15');

    await race.launch({ inForeground: false });
    await race.waitUntil('2:30');
    race.kill();
    await race.waitUntil('30:00');

    expect(race.heard('trackingStopped')).toHaveLength(1);
  });

  test('does not sound once the system has resumed tracking', async () => {
    const race = await startRace();
    race.kill();

    await race.launch({ inForeground: false });
    await race.standUntil('1:00');

    expect(race.heard('trackingStopped')).toEqual([]);
  });

  test('does not outlive a quit in a process whose GPS never started', async () => {
    const race = await startRace();
    race.kill();
    const location = { ...race.devices.location, start: () => new Promise(() => {}) };
    await race.launch({ devices: { location } });

    await race.quit();
    await race.waitUntil('30:00');

    expect(race.heard('trackingStopped')).toEqual([]);
  });

  test('never sounds for a live app, during the race or after it', async () => {
    const race = await startRace();

    await race.waitUntil('30:00');

    expect(race.heard('trackingStopped')).toEqual([]);
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('no audio session'))],
  ['never starts', () => new Promise(() => {})],
  [
    'throws',
    () => {
      throw new Error('player released');
    },
  ],
])('when playback %s', (_fault, play) => {
  muteWarnings();

  test('the bell rings by notification, 2 s late', async () => {
    const race = await startRace();
    race.devices.sounds.play = play;

    await race.waitUntil('1:00');

    expect(race.heard('bell')).toEqual(['0:02 bell by notification']);
  });

  test('the last bell still rings after the race has ended', async () => {
    const race = await startRace();
    race.devices.sounds.play = play;

    await race.standUntil('20:00');

    expect(race.heardSince('5:00')).toEqual(['5:02 bell by notification']);
  });
});
