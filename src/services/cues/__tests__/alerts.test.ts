import { startRace } from '../../../../test/builders/testRace';
import { expectedRestMs } from '../../../race/outlook';
import { ALERT_CUE_KINDS } from '../../../types/cues';
import { MINUTE_MS } from '../../../utils/time';

const startClassic = () => startRace({ yardDistanceM: 6706, intervalMin: 60 });
const alertsPlayed = (race) => ALERT_CUE_KINDS.filter((kind) => race.playedAt(kind).length > 0);

describe('a runner asleep through the bell', () => {
  let race;

  beforeEach(async () => {
    race = await startClassic();
    await race.standUntil('1:20');
  });

  test('is called at 1:00, and every 30 s', async () => {
    await race.standUntil('2:10');

    expect(race.playedAt('notStarted')).toEqual(['1:00', '1:30', '2:00']);
  });

  test('hears which yard has started', () => {
    expect(race.spoken().at(-1)).toBe('Yard 1 has started. No distance yet');
  });

  test('is called by a notification too, after the words', () => {
    expect(race.heard('notStarted')).toEqual([
      '1:00 notStarted by audio',
      '1:08 notStarted by notification',
    ]);
  });

  test('finds that notification gone after setting off', async () => {
    await race.run({ metres: 60, finishingAt: '1:40' });

    expect(race.noticeIds()).toEqual([]);
  });

  test('is left alone after ten minutes', async () => {
    await race.standUntil('20:00');

    expect(race.playedAt('notStarted').at(-1)).toBe('11:00');
  });

  test('is not called again by a relaunch', async () => {
    await race.relaunch();

    await race.standUntil('1:40');

    expect(race.playedAt('notStarted')).toEqual(['1:00', '1:30']);
  });

  test('is called at a relaunch if a call fell due while the app was dead', async () => {
    race.kill();
    await race.waitUntil('1:33');

    await race.launch();

    expect(race.playedAt('notStarted')).toEqual(['1:00', '1:33']);
  });
});

test('a phone left indoors, with no fixes, calls at 1:00 too', async () => {
  const race = await startClassic();
  await race.standUntil('0:04');

  await race.waitUntil('1:40');

  expect(race.playedAt('notStarted')).toEqual(['1:00', '1:30']);
});

test('the calls end at the three-minute whistle', async () => {
  const race = await startRace();

  await race.standUntil('4:59');

  expect(race.playedAt('notStarted')).toEqual(['1:00', '1:30']);
});

describe.each([
  [
    'stop',
    (race) => (race.phone.state.isTracking = false),
    (race) => (race.phone.state.isTracking = true),
  ],
  [
    'fall to 35 m accuracy',
    (race) => (race.runner.gps.accuracyM = 35),
    (race) => (race.runner.gps.accuracyM = 4),
  ],
])('when fixes %s at 10:00', (_how, lose, regain) => {
  let race;

  beforeEach(async () => {
    race = await startClassic();
    await race.run({ metres: 1400, finishingAt: '10:00' });
    lose(race);
    await race.run({ metres: 490, finishingAt: '13:30' });
  });

  test('"No GPS" sounds at 11:00, and every 2 minutes', () => {
    expect(race.playedAt('noGps')).toEqual(['11:00', '13:00']);
  });

  test('one word says that they are back', async () => {
    regain(race);

    await race.run({ metres: 140, finishingAt: '14:30' });

    expect(race.playedAt('gpsBack')).toHaveLength(1);
  });

  test('a second loss is told after its own minute', async () => {
    regain(race);
    await race.run({ metres: 23, finishingAt: '13:40' });
    lose(race);

    await race.run({ metres: 150, finishingAt: '14:45' });

    expect(race.playedAt('noGps').at(-1)).toBe('14:40');
  });
});

test('GPS lost 150 m from a chair indoors is "No GPS", not "Not finished"', async () => {
  const race = await startClassic();
  await race.run({ metres: 6556, finishingAt: '49:00' });

  await race.waitUntil('59:00');

  expect(alertsPlayed(race)).toEqual(['noGps']);
});

describe('an app opened after two dead minutes', () => {
  let race;

  beforeEach(async () => {
    race = await startClassic();
    await race.run({ metres: 700, finishingAt: '5:00' });
    race.kill();
    await race.run({ metres: 280, finishingAt: '7:00' });
    await race.launch();
  });

  test('does not blame the GPS', async () => {
    await race.run({ metres: 140, from: '7:05', finishingAt: '8:00' });

    expect(alertsPlayed(race)).toEqual([]);
  });

  test('says "No GPS" soon if no fix comes', async () => {
    await race.waitUntil('7:30');

    expect(race.playedAt('noGps')).toHaveLength(1);
  });
});

describe('an even 61:30 yard', () => {
  let race;

  beforeAll(async () => {
    race = await startClassic();
    await race.run({ metres: 6706, finishingAt: '61:30' });
  });

  test('is told at 15:00, and every 5 minutes for ten', () => {
    expect(race.playedAt('behindPace')).toEqual(['15:00', '20:00', '25:00']);
  });

  test('is told how far and how long is left', () => {
    expect(race.spoken()).toContain('Behind pace. 5.07 kilometres to go in 45 minutes');
  });
});

test('at 52:00 pace, a nine-minute stop is told before it ends', async () => {
  const race = await startClassic();
  await race.run({ metres: 3353, finishingAt: '26:00' });

  await race.standUntil('35:00');

  expect(race.playedAt('behindPace')).toEqual([expect.stringMatching(/^3[34]:/)]);
});

test('an alert that the volume has muted rings as a notification', async () => {
  const race = await startClassic();
  await race.run({ metres: 140, finishingAt: '1:00' });
  race.phone.audio.mediaVolume = 0;

  await race.waitUntil('2:10');

  expect(race.heard('noGps')).toEqual(['2:00 noGps by notification']);
});

describe('a runner who stops 60 m short of a 1 km yard', () => {
  let race;

  beforeEach(async () => {
    race = await startRace({ yardDistanceM: 1000, intervalMin: 10 });
    await race.run({ metres: 940.5, finishingAt: '1:30' });
  });

  test('is alerted after 15 s, and every 30 s from then', async () => {
    await race.standUntil('3:00');

    expect(race.playedAt('stoppedShort')).toEqual(['1:45', '2:15', '2:45']);
  });

  test('hears how far is left', async () => {
    await race.standUntil('1:50');

    expect(race.spoken().at(-1)).toBe('Not finished. 60 metres to go');
  });

  test('is left in peace once moving again', async () => {
    await race.standUntil('1:50');

    await race.run({ metres: 50, finishingAt: '2:30' });

    expect(race.playedAt('stoppedShort')).toEqual(['1:45']);
  });

  test('is still alerted among the whistles, with no rest left to expect', async () => {
    await race.run({ metres: 20, finishingAt: '1:41' });

    await race.standUntil('9:56.5');

    expect(race.live().alerts.current.name).toBe('stoppedNearLine');
  });

  test('is not urged on after the cutoff', async () => {
    await race.standUntil('9:59');

    await race.waitUntil('12:00');

    expect(race.heardSince('10:01')).toEqual(['11:00 missed by audio']);
  });
});

describe('running 3:30 and walking 1:30 by turns', () => {
  let race;
  const expectedRests = [];

  beforeAll(async () => {
    race = await startClassic();
    await race.waitUntil('0:00');
    for (let halfMinute = 0; race.yardsCompleted() === 0; halfMinute++) {
      const metres = halfMinute % 10 < 7 ? 77.2 : 39.9;
      await race.runner.runUntil(race.clock.now() + 30_000, metres);
      if (halfMinute >= 29 && race.state() === 'running')
        expectedRests.push(expectedRestMs(race.live()));
    }
  });

  test('brings no alert', () => {
    expect(alertsPlayed(race)).toEqual([]);
  });

  test('expects, from 15:00, a rest within 3 minutes of the true one', () => {
    const restMs = race.at('60:00') - race.yard().finishedAt;

    expect(Math.max(...expectedRests.map((ms) => Math.abs(ms - restMs)))).toBeLessThan(
      3 * MINUTE_MS,
    );
  });
});

describe('a runner who leaves 3 minutes late at 50:00 pace', () => {
  let race;

  beforeAll(async () => {
    race = await startClassic();
    await race.standUntil('3:00');
    await race.run({ metres: 6707, finishingAt: '53:00' });
  });

  test('is called until they leave', () => {
    expect(race.playedAt('notStarted')).toEqual(['1:00', '1:30', '2:00', '2:30', '3:00']);
  });

  test('is never behind pace', () => {
    expect(race.playedAt('behindPace')).toEqual([]);
  });
});

test('fixes delivered every 15 s bring no alert', async () => {
  const race = await startClassic();
  await race.waitUntil('0:00');
  const fixes = race.runner.fixesUntil(race.at('50:00'), 6707);

  while (fixes.length > 0) {
    const batch = fixes.splice(0, 15);
    await race.clock.advanceTo(batch.at(-1).t + 500);
    await race.phone.deliver(batch);
  }

  expect(alertsPlayed(race)).toEqual([]);
});

describe('a 3-minute stop past half-way', () => {
  async function alertsAfterStopAt(metresFromChair) {
    const race = await startClassic();
    await race.run({ metres: 2000, finishingAt: '14:00' });
    await race.run({ metres: metresFromChair - 2000, finishingAt: '28:00' });
    await race.standUntil('31:00');
    return race.playedAt('stoppedShort');
  }

  test('by the chair brings two alerts', async () => {
    expect(await alertsAfterStopAt(0)).toEqual(['28:15', '30:15']);
  });

  test('out on the course brings none', async () => {
    expect(await alertsAfterStopAt(60)).toEqual([]);
  });
});

test('a runner who dashes 24 m and sits down is told at 15:00', async () => {
  const race = await startClassic();
  await race.run({ metres: 24, finishingAt: '0:08' });

  await race.standUntil('15:10');

  expect(race.playedAt('behindPace')).toEqual(['15:00']);
});

test.each([
  ['0:02', '1:10'],
  ['16:40', '26:40'],
])(
  'a runner on pace gets no alert when the app, dead from %s, is opened at %s',
  async (from, to) => {
    const race = await startClassic();
    const runUntil = (at) => race.runner.runUntil(at, (2.15 * (at - race.clock.now())) / 1000);
    await race.waitUntil('0:00');
    await runUntil(race.at(from));
    race.kill();
    await runUntil(race.at(to));

    await race.launch();
    await runUntil(race.at(to) + 30_000);

    expect(alertsPlayed(race)).toEqual([]);
  },
);

test('an app that a notification started calls a sleeping runner once its fixes return', async () => {
  const race = await startClassic();
  race.kill();
  await race.launch({ inForeground: false });
  await race.waitUntil('12:00');

  await race.standUntil('12:10');

  expect(race.heard('notStarted')).toEqual(['12:00 notStarted by notification']);
});

test("a call's notification does not ring together with a whistle", async () => {
  const race = await startRace();
  race.kill();
  await race.waitUntil('1:52');

  await race.launch();
  await race.standUntil('2:01');

  expect(race.heardSince('2:00')).toEqual(['2:00 threeMinutes by audio']);
});

describe('after the clock has stepped back an hour', () => {
  let race;

  beforeEach(async () => {
    race = await startRace({ intervalMin: 60 });
    await race.run({ metres: 100, finishingAt: '1:00' });
    race.clock.stepBack(60 * MINUTE_MS);
  });

  test('a finish still sounds at once', async () => {
    await race.runner.runUntil(race.at('-58:00'), 101);

    expect(race.phone.log.heard.at(-1)).toMatchObject({ kind: 'finish' });
  });

  test('lost GPS is still told after a minute', async () => {
    await race.runner.runUntil(race.at('-58:50'), 20);

    await race.waitUntil('-57:45');

    expect(race.phone.log.heard.at(-1)).toMatchObject({ kind: 'noGps' });
  });
});

test('a rest indoors with no fixes brings no "No GPS" at the bell', async () => {
  const race = await startClassic();
  await race.standUntil('-3:30');

  await race.waitUntil('0:50');

  expect(alertsPlayed(race)).toEqual([]);
});

describe('with GPS lost 50 m short at 1:00', () => {
  let race;

  beforeEach(async () => {
    race = await startRace();
    await race.run({ metres: 150, finishingAt: '1:00' });
  });

  test('an alert that ends while it waits for a whistle is not played', async () => {
    await race.waitUntil('2:01');

    await race.standUntil('2:10');

    expect(race.playedAt('noGps')).toEqual([]);
  });

  test('fixes that return with a finish leave no "GPS is back" for the next yard', async () => {
    await race.run({ metres: 51, finishingAt: '2:30', deliveredAt: '2:30' });

    await race.standUntil('5:20');

    expect(race.playedAt('gpsBack')).toEqual([]);
  });

  test('late fixes after the cutoff bring no "GPS is back"', async () => {
    await race.run({ metres: 40, from: '4:30', finishingAt: '4:50', deliveredAt: '5:10' });

    await race.waitUntil('5:20');

    expect(race.playedAt('gpsBack')).toEqual([]);
  });
});
