import { startRace } from '../../../../test/builders/testRace';

describe('"Tracking stopped"', () => {
  test('is always booked between 60 and 120 s ahead', async () => {
    const race = await startRace();
    const aheadMs = [];

    for (let now = race.at('-4:00'); now < race.at('4:00'); now += 700) {
      await race.clock.advanceTo(now);
      const alerts = race.phone.notifications
        .pending()
        .filter(({ kind }) => kind === 'trackingStopped');
      aheadMs.push(Math.min(...alerts.map(({ at }) => at)) - now);
    }

    expect(aheadMs.filter((ms) => ms < 60_000 || ms > 120_000)).toEqual([]);
  });

  test('sounds every minute after the app has died, ten times, clear of any whistle', async () => {
    const race = await startRace();
    await race.waitUntil('0:20');

    race.kill();
    await race.waitUntil('30:00');

    expect(race.heard('trackingStopped')).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(
        (minute) => `${minute}:30 trackingStopped by notification`,
      ),
    );
  });

  test('is not booked again by a process that its own ringing started', async () => {
    const race = await startRace();
    await race.waitUntil('0:20');
    race.kill();
    await race.waitUntil('1:30');

    await race.launch({ inForeground: false });
    await race.waitUntil('2:30');
    race.kill();
    await race.waitUntil('30:00');

    expect(race.heard('trackingStopped')).toHaveLength(10);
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

  test('leaves the screen once the system has resumed tracking', async () => {
    const race = await startRace();
    await race.waitUntil('0:20');
    race.kill();
    await race.waitUntil('1:40');

    await race.launch({ inForeground: false });
    await race.standUntil('1:45');

    expect(race.noticeIds().filter((id) => id.startsWith('trackingStopped'))).toEqual([]);
  });

  test('stays on the screen in a process that tracks nothing', async () => {
    const race = await startRace();
    await race.waitUntil('0:20');
    race.kill();
    await race.waitUntil('1:30');

    await race.launch({ inForeground: false });
    await race.waitUntil('2:10');

    expect(race.noticeIds().filter((id) => id.startsWith('trackingStopped'))).toHaveLength(1);
  });

  test('is the only alert in a process that tracks nothing', async () => {
    const race = await startRace();
    await race.run({ metres: 60, finishingAt: '0:20' });
    race.kill();
    await race.waitUntil('1:30');

    await race.launch({ inForeground: false });
    await race.waitUntil('1:59');

    expect(race.heardSince('0:20')).toEqual(['1:30 trackingStopped by notification']);
  });

  test('costs a live app one booking a minute', async () => {
    const race = await startRace({ intervalMin: 60 });
    await race.waitUntil('5:00');
    const book = jest.spyOn(race.devices.notifications, 'book');

    await race.standUntil('15:00');

    expect(book).toHaveBeenCalledTimes(10);
  });

  test('never sounds for a live app, during the race or after it', async () => {
    const race = await startRace();

    await race.waitUntil('30:00');

    expect(race.heard('trackingStopped')).toEqual([]);
  });
});
