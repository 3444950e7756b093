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

test('an Android process started in the background rings the bell once, by notification', async () => {
  const race = await startRace();
  race.kill();

  await race.launch({ inForeground: false });
  await race.waitUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:00 bell by notification']);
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
  race.phone.notifications.dropPending();

  await race.relaunch();

  expect(pendingIds(race)).toEqual(expect.arrayContaining(['bell-1', 'bell-2']));
});

test('a return from settings books again what a missing permission dropped', async () => {
  const race = await startRace();
  await race.setForeground(false);
  race.phone.notifications.dropPending();

  await race.setForeground(true);

  expect(pendingIds(race)).toEqual(expect.arrayContaining(['bell-1', 'bell-2']));
});

test('an Android process started in the background plays the bell if no notification can', async () => {
  const race = await startRace();
  race.kill();
  race.phone.state.permissions.notifications = 'denied';

  await race.launch({ inForeground: false });
  await race.waitUntil('0:30');

  expect(race.playedAt('bell')).toEqual(['0:00']);
});

test("a dead app's whistle tells the runner to open it", async () => {
  const race = await startRace();
  race.kill();

  await race.waitUntil('-3:00');

  expect(race.phone.notifications.onScreen()).toMatchObject([
    { body: 'Yard 1 starts at the bell. Open Loneyard before the bell.' },
  ]);
});

test('whistles that have rung leave the screen when the app is opened', async () => {
  const race = await startRace();
  race.kill();
  await race.waitUntil('-0:40');

  await race.launch();

  expect(race.noticeIds()).toEqual([]);
});

test('a bell that is still ringing is not cut short by a launch', async () => {
  const race = await startRace();
  race.kill();
  await race.waitUntil('0:01');

  await race.launch();

  expect(race.noticeIds()).toContain('bell-1');
});

describe("with the phone's media volume at zero", () => {
  let race;

  beforeEach(async () => {
    race = await startRace();
    await race.setForeground(false);
    await race.waitUntil('-1:00.1');
    race.phone.audio.mediaVolume = 0;
    await race.waitUntil('0:30');
  });

  test('each cue rings by notification', () => {
    expect(race.heardSince('-1:00')).toEqual([
      '-0:58 oneMinute by notification',
      '-0:01 countdown by notification',
      '0:02 bell by notification',
    ]);
  });

  test('a whistle leaves the screen at the next cue', () => {
    expect(race.noticeIds()).not.toContain('oneMinute-1');
  });
});

test("a cue volume of zero is the runner's choice, and rings no notification", async () => {
  const race = await startRace();
  race.services.settings.change({ volume: 0 });

  await race.waitUntil('0:30');

  expect(race.noticeIds()).toEqual([]);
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
    race.devices.sounds.load = () => ({ play, release() {} });

    await race.waitUntil('1:00');

    expect(race.heard('bell')).toEqual(['0:02 bell by notification']);
  });

  test('its notification is not cancelled as it rings', async () => {
    const race = await startRace();
    race.devices.sounds.load = () => ({ play, release() {} });

    await race.standUntil('0:30');

    expect(race.phone.notifications.cancelledIds).not.toContain('bell-1');
  });

  test('the last bell still rings after the race has ended', async () => {
    const race = await startRace();
    race.devices.sounds.load = () => ({ play, release() {} });

    await race.standUntil('20:00');

    expect(race.heardSince('5:00')).toEqual(['5:02 bell by notification']);
  });
});
