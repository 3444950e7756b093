import { startRace } from '../../../../test/builders/testRace';
import { FALL_BACK_AT, newYork, SPRING_FORWARD_AT } from '../../../../test/builders/zones';
import { HOUR_MS } from '../../../utils/time';

const cuesOfBell = (minute, by) => [
  `${minute - 3}:00 threeMinutes by ${by}`,
  `${minute - 2}:00 twoMinutes by ${by}`,
  `${minute - 1}:00 oneMinute by ${by}`,
  `${minute - 1}:57 countdown by ${by}`,
  `${minute}:00 bell by ${by}`,
];

afterEach(() => jest.useRealTimers());

test('the bell rings on its instant while JS timers are frozen', async () => {
  jest.useFakeTimers();
  const race = await startRace();
  await race.setForeground(false);

  await race.waitUntil('5:00');

  expect(race.timedCuesSince('1:00')).toEqual(cuesOfBell(5, 'audio'));
});

test('with every wake-up lost, the next fix rings the bell', async () => {
  const race = await startRace();
  await race.waitUntil('-0:30.5');
  race.process.state.losesWakeUps = true;

  await race.standUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:00.5 bell by audio']);
});

test('a bell more than 1 s overdue is left to its notification', async () => {
  const race = await startRace();
  race.process.state.losesWakeUps = true;
  await race.waitUntil('0:01.001');

  await race.standUntil('0:30');

  expect(race.heard('bell')).toEqual(['0:00 bell by notification']);
});

describe('the clock stepping back 5 s after a bell', () => {
  let race;

  beforeEach(async () => {
    race = await startRace();
    await race.waitUntil('0:01');
    race.clock.stepBack(5000);
  });

  test('repeats no cue', async () => {
    await race.standUntil('0:30');

    expect(race.heardSince('-0:10')).toEqual(['-0:03 countdown by audio', '0:00 bell by audio']);
  });

  test('repeats no cue after a crash either', async () => {
    await race.relaunch();

    await race.standUntil('0:30');

    expect(race.heardSince('-0:10')).toEqual(['-0:03 countdown by audio', '0:00 bell by audio']);
  });

  test('does not return to the corral', async () => {
    await race.standUntil('-0:02');

    expect(race.state()).toBe('running');
  });

  test('cannot end a race before its bell', async () => {
    await race.quit();

    expect(race.live().race.endedAt).toBe(race.at('0:00'));
  });
});

describe('on an iPhone in New York', () => {
  /** The clocks change at the second bell. */
  async function restAfterYardOne(changeAt) {
    const race = await startRace({
      intervalMin: 60,
      platform: 'ios',
      utcOffsetMs: newYork,
      firstBellAt: changeAt - HOUR_MS,
    });
    await race.run({ metres: 201, finishingAt: '1:00' });
    return race;
  }

  test.each([
    ['forward', SPRING_FORWARD_AT],
    ['back', FALL_BACK_AT],
  ])('a live app plays each cue once on the night that the clocks go %s', async (_way, at) => {
    const race = await restAfterYardOne(at);

    await race.waitUntil('120:30');

    expect(race.timedCuesSince('2:00')).toEqual([
      ...cuesOfBell(60, 'audio'),
      ...cuesOfBell(120, 'audio'),
    ]);
  });

  test('a dead app rings on time when the clocks go forward', async () => {
    const race = await restAfterYardOne(SPRING_FORWARD_AT);

    race.kill();
    await race.waitUntil('120:30');

    expect(race.timedCuesSince('2:00')).toEqual([
      ...cuesOfBell(60, 'notification'),
      ...cuesOfBell(120, 'notification'),
    ]);
  });

  test('a dead app rings nothing an hour early when the clocks go back', async () => {
    const race = await restAfterYardOne(FALL_BACK_AT);

    race.kill();
    await race.waitUntil('61:00');

    expect(race.timedCuesSince('2:00')).toEqual([
      ...cuesOfBell(60, 'notification').slice(0, 4),
      '59:59 bell by notification',
    ]);
  });

  test('an app that dies in the repeated hour rings its cues on time', async () => {
    const race = await restAfterYardOne(FALL_BACK_AT);
    await race.waitUntil('60:01');

    race.kill();
    await race.waitUntil('120:30');

    expect(race.timedCuesSince('61:00')).toEqual(cuesOfBell(120, 'notification'));
  });

  test('a change of zone moves no backup bell', async () => {
    const race = await startRace({ platform: 'ios', utcOffsetMs: newYork });
    race.phone.changeZone(-6 * HOUR_MS);
    await race.standUntil('-3:50');

    race.kill();
    await race.waitUntil('1:00');

    expect(race.heard('bell')).toEqual(['0:00 bell by notification']);
  });
});

test('a race found to be over at the time of a later whistle does not play it', async () => {
  const race = await startRace();
  await race.waitUntil('4:30');
  race.process.state.losesWakeUps = true;
  await race.waitUntil('7:00');

  await race.standUntil('7:01');

  expect(race.playedAt('threeMinutes')).toEqual(['-3:00', '2:00']);
});
