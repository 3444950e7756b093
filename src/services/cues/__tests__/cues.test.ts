import { muteWarnings, startRace } from '../../../../test/builders/testRace';

muteWarnings();

test('a live app plays the five cues of a bell, each once and on its instant', async () => {
  const race = await startRace();

  await race.waitUntil('0:30');

  expect(race.heardSince('-4:00')).toEqual([
    '-3:00 threeMinutes by audio',
    '-2:00 twoMinutes by audio',
    '-1:00 oneMinute by audio',
    '-0:03 countdown by audio',
    '0:00 bell by audio',
  ]);
});

test('the voice follows each cue of a bell', async () => {
  const race = await startRace();

  await race.waitUntil('0:30');

  expect(race.spoken()).toEqual([
    'Three minutes',
    'Two minutes',
    'One minute',
    'Three',
    'Two',
    'One',
    'Yard 1. Go!',
  ]);
});

test('the voice waits until the sound has ended', async () => {
  const race = await startRace();

  await race.waitUntil('0:30');

  expect(race.phone.log.spoken.at(-1).at).toBe(race.at('0:03'));
});

test('a finish just before a whistle sounds after it', async () => {
  const race = await startRace();
  await race.run({ metres: 200.5, finishingAt: '1:59' });

  await race.waitUntil('2:30');

  expect(race.heardSince('1:50')).toEqual(['2:00 threeMinutes by audio', '2:02.4 finish by audio']);
});

test('a finish says the time of the yard, and the rest', async () => {
  const race = await startRace({ yardDistanceM: 6706, intervalMin: 60 });
  await race.run({ metres: 6706.5, finishingAt: '47:28' });

  await race.waitUntil('47:40');

  expect(race.spoken().at(-1)).toBe('Yard 1 done in 47 minutes 28 seconds. 12 minutes to rest');
});

test.each([
  [200, '657 feet to go'],
  [900, '0.56 miles to go'],
])('a runner who chose miles hears %i m as "%s"', async (yardDistanceM, words) => {
  const race = await startRace({ yardDistanceM, regionUnit: 'mi' });

  await race.standUntil('2:10');

  expect(race.spoken().at(-1)).toBe(`Three minutes. ${words}`);
});

test('a whistle tells a runner who is still out how far is left', async () => {
  const race = await startRace({ yardDistanceM: 1200 });

  await race.standUntil('2:10');

  expect(race.spoken().at(-1)).toBe('Three minutes. 1.2 kilometres to go');
});

test('the last bell has rung out before the miss is told', async () => {
  const race = await startRace();

  await race.standUntil('20:00');

  expect(race.heardSince('5:00')).toEqual(['5:00 bell by audio', '5:03 missed by audio']);
});

test('at a cutoff, the voice claims no result while late fixes may still come', async () => {
  const race = await startRace();

  await race.waitUntil('5:10');

  expect(race.spoken().at(-1)).toBe('Checking your finish');
});

test('a finish proved after the bell says that the next yard has started', async () => {
  const race = await startRace();
  await race.run({ metres: 201, finishingAt: '4:58', deliveredAt: '5:10' });

  await race.waitUntil('5:20');

  expect(race.spoken().at(-1)).toMatch(/^Yard 1 done in .*Yard 2 has started$/);
});

test('voice off keeps the whistles and the bell', async () => {
  const race = await startRace();
  race.services.settings.change({ voice: false });

  await race.waitUntil('0:30');

  expect(race.phone.log.heard).toHaveLength(5);
});

test('voice off says nothing', async () => {
  const race = await startRace();
  race.services.settings.change({ voice: false });

  await race.waitUntil('0:30');

  expect(race.spoken()).toEqual([]);
});

test('the voice speaks at the cue volume', async () => {
  const race = await startRace();
  const say = jest.spyOn(race.devices.speech, 'say');

  race.services.settings.change({ volume: 0.4 });
  await race.waitUntil('-2:50');

  expect(say).toHaveBeenCalledWith('Three minutes', 0.4);
});

test('haptics stop as soon as they are turned off', async () => {
  const race = await startRace();
  await race.waitUntil('-2:30');

  race.services.settings.change({ haptics: false });
  await race.waitUntil('0:30');

  expect(race.phone.log.felt).toEqual(['threeMinutes']);
});

test('a new cue volume applies to the next cue', async () => {
  const race = await startRace();
  const play = jest.fn();
  race.devices.sounds.load = () => ({ play, release() {} });

  race.services.settings.change({ volume: 0.4 });
  await race.waitUntil('-3:00');

  expect(play).toHaveBeenCalledWith(0.4);
});

test.each([
  ['-3:02', 0],
  ['-3:00.5', 1],
  ['-2:59', 1],
  ['-2:55', 0],
])('around the whistle at -3:00, %s has %i players', async (time, count) => {
  const race = await startRace();

  await race.waitUntil(time);

  expect(race.phone.audio.playerCount).toBe(count);
});

test('a quit just before a cue leaves no player behind', async () => {
  const race = await startRace();
  await race.waitUntil('-3:00.5');

  await race.quit();
  await race.waitUntil('-2:50');

  expect(race.phone.audio.playerCount).toBe(0);
});

describe('music, while the words after a whistle have not ended,', () => {
  let race;
  let endWords;

  beforeEach(async () => {
    race = await startRace();
    race.devices.speech.say = () => new Promise((resolve) => (endWords = resolve));
    await race.waitUntil('-2:50');
  });

  test('stays ducked', () => {
    expect(race.phone.audio.isMusicDucked).toBe(true);
  });

  test('returns when they do', async () => {
    endWords();

    await race.standUntil('-2:49');

    expect(race.phone.audio.isMusicDucked).toBe(false);
  });

  test('returns within half a minute if they never do', async () => {
    await race.waitUntil('-2:30');

    expect(race.phone.audio.isMusicDucked).toBe(false);
  });
});

test('words that never end are stopped, so that later ones can be said', async () => {
  const race = await startRace();
  race.devices.speech.say = () => new Promise(() => {});
  const stop = jest.spyOn(race.devices.speech, 'stop');

  await race.waitUntil('-2:30');

  expect(stop).toHaveBeenCalledTimes(1);
});

test('a test bell just before the real one is not played', async () => {
  const race = await startRace();
  await race.waitUntil('-0:04');

  await race.services.cues.playSample('bell');
  await race.waitUntil('0:30');

  expect(race.playedAt('bell')).toEqual(['0:00']);
});

describe('the battery', () => {
  async function wordsAtFinishWith(battery) {
    const race = await startRace();
    await race.setForeground(false);
    race.phone.state.battery = battery;
    await race.run({ metres: 200.5, finishingAt: '1:00' });
    await race.waitUntil('1:10');
    return race.spoken().at(-1);
  }

  test('is named at a finish from 30% down', async () => {
    const words = await wordsAtFinishWith({ percent: 30, isCharging: false });

    expect(words).toBe(
      'Yard 1 done in 1 minute. 3 minutes to rest. Battery 30%. Charge your phone',
    );
  });

  test.each([
    ['at 31%', { percent: 31, isCharging: false }],
    ['while it charges', { percent: 12, isCharging: true }],
    ['when the phone does not know it', { percent: null, isCharging: false }],
  ])('is not named %s', async (_when, battery) => {
    expect(await wordsAtFinishWith(battery)).toBe('Yard 1 done in 1 minute. 3 minutes to rest');
  });
});

test('a loop has no turnaround', async () => {
  const race = await startRace();

  await race.run({ metres: 201, finishingAt: '1:00' });

  expect(race.heard('turnaround')).toEqual([]);
});

test('an out-and-back has one turnaround in every yard', async () => {
  const race = await startRace({ courseType: 'outAndBack' });

  await race.run({ metres: 201, finishingAt: '1:00' });
  await race.run({ metres: 201, from: '5:00', finishingAt: '6:00' });

  expect(race.heard('turnaround')).toHaveLength(2);
});
