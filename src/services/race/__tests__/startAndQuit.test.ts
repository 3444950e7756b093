import { aFormat } from '../../../../test/builders/records';
import { launchPhone, startRace } from '../../../../test/builders/testRace';
import { settle } from '../../../../test/fakes/nodeClock';

test('the first bell is the next interval boundary', async () => {
  const race = await launchPhone();

  await race.services.race.start(aFormat());

  expect(race.live().race.firstBellAt).toBe(race.at('0:00'));
});

test('a double tap on Start makes one race', async () => {
  const race = await launchPhone();

  await Promise.all([race.start(aFormat()), race.start(aFormat())]);

  expect(await race.rows('races')).toMatchObject([{ id: race.live().race.id }]);
});

test.each(['denied', 'unasked', 'approximate', 'switchedOff'])(
  'no race starts with location %s',
  async (location) => {
    const race = await launchPhone();
    race.phone.state.permissions.location = location;

    await race.start(aFormat());

    expect(race.live()).toBeNull();
  },
);

test.each(['backgroundLocation', 'notifications', 'exactAlarms'])(
  'a race starts with %s denied',
  async (permission) => {
    const race = await launchPhone();
    race.phone.state.permissions[permission] = 'denied';

    await race.start(aFormat());

    expect(race.state()).toBe('corral');
  },
);

test('"Start in 1 minute" replaces the cues of the old first bell', async () => {
  const race = await startRace();

  race.services.race.startInOneMinute();
  await race.waitUntil('-1:30');

  expect(race.timedCuesSince('-4:00')).toEqual([
    '-4:00 oneMinute by audio',
    '-3:03 countdown by audio',
    '-3:00 bell by audio',
  ]);
});

test('"Start in 1 minute" stops the count to the old bell', async () => {
  const race = await startRace();
  await race.waitUntil('-0:02.5');

  race.services.race.startInOneMinute();
  await race.waitUntil('0:10');

  expect(race.spoken().slice(-2)).toEqual(['Three', 'One minute']);
});

test('"Start in 1 minute" does nothing once the first bell has rung', async () => {
  const race = await startRace();
  await race.waitUntil('0:00');

  race.services.race.startInOneMinute();

  expect(race.live().race.firstBellAt).toBe(race.at('0:00'));
});

test('quitting before the first bell discards the race', async () => {
  const race = await startRace();

  await race.quit();

  expect(await race.rows('races')).toEqual([]);
});

test('a yard quit part-way is stored as missed', async () => {
  const race = await startRace();
  await race.run({ metres: 100, finishingAt: '1:00' });

  await race.quit();

  expect(await race.rows('yards')).toMatchObject([{ status: 'missed', finished_at: null }]);
});

test('quitting in the corral keeps the yards and ends the race there', async () => {
  const race = await startRace();
  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.waitUntil('2:30');

  await race.quit();

  expect(await race.rows('races')).toMatchObject([
    { state: 'quit', end_reason: 'quit', yards_completed: 1, ended_at: race.at('2:30') },
  ]);
});

test('quitting while the finish is checked still ends the race at the cutoff', async () => {
  const race = await startRace();
  await race.waitUntil('5:20');

  await race.quit();

  expect(race.live().race).toMatchObject({ endReason: 'missedCutoff', endedAt: race.at('5:00') });
});

test('after a quit at 58:30 nothing sounds', async () => {
  const race = await startRace({ intervalMin: 60 });
  await race.waitUntil('58:30');

  await race.quit();
  await race.waitUntil('3:00:00');

  expect(race.heardSince('58:30')).toEqual([]);
});

test('a quit silences what the voice was about to say', async () => {
  const race = await startRace();
  await race.waitUntil('0:01');

  await race.quit();
  await race.waitUntil('1:00');

  expect(race.spoken()).not.toContain('Yard 1. Go!');
});

test('a second race can follow the first', async () => {
  const race = await startRace();
  await race.standUntil('5:00');
  race.services.race.close();
  await settle();

  await race.start(aFormat(), race.at('10:00'));
  await race.run({ metres: 201, from: '10:00', finishingAt: '11:00' });

  expect((await race.rows('races')).map((row) => row.yards_completed)).toEqual([0, 1]);
});

describe('just after a first bell whose wake-up has not come', () => {
  let race;

  beforeEach(async () => {
    race = await startRace();
    race.process.state.losesWakeUps = true;
    await race.waitUntil('0:00.5');
  });

  test('a quit logs the race, and does not discard it', async () => {
    await race.quit();

    expect(await race.rows('races')).toMatchObject([{ state: 'quit' }]);
  });

  test('"Start in 1 minute" moves no bell', () => {
    race.services.race.startInOneMinute();

    expect(race.live().race.firstBellAt).toBe(race.at('0:00'));
  });

  test('a return to the foreground starts the yard', async () => {
    await race.setForeground(false);

    await race.setForeground(true);

    expect(race.state()).toBe('running');
  });
});

test('a race under way cannot be closed', async () => {
  const race = await startRace();

  race.services.race.close();

  expect(race.live()).not.toBeNull();
});

test('a quit drops a sound that was waiting for a whistle', async () => {
  const race = await startRace();
  await race.run({ metres: 200.5, finishingAt: '1:59' });

  await race.quit();
  await race.waitUntil('2:30');

  expect(race.heardSince('1:59')).toEqual([]);
});
