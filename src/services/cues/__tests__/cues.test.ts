import { startRace } from '../../../../test/builders/testRace';
import { isStoppedShort } from '../../../race/cues';

test('a live app plays the five cues of a bell, each once and on its instant', async () => {
  const race = await startRace();

  await race.waitUntil('1:00');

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

  await race.waitUntil('1:00');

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

  await race.waitUntil('1:00');

  expect(race.phone.log.spoken.at(-1).at).toBe(race.at('0:03'));
});

test('a line that a whistle interrupts is said after the whistle', async () => {
  const race = await startRace();
  await race.run({ metres: 200.5, finishingAt: '1:59' });

  await race.waitUntil('2:30');

  expect(race.phone.log.spoken.slice(-2)).toEqual([
    { at: race.at('2:02.4'), text: 'Yard 1 done. 2 minutes to rest' },
    { at: race.at('2:02.4'), text: 'Three minutes' },
  ]);
});

test('a whistle tells a runner who is still out how far is left', async () => {
  const race = await startRace({ yardDistanceM: 1200 });

  await race.waitUntil('2:10');

  expect(race.spoken().at(-1)).toBe('Three minutes. 1.2 kilometres to go');
});

test('the last bell rings before the miss is told', async () => {
  const race = await startRace();

  await race.standUntil('20:00');

  expect(race.heardSince('5:00')).toEqual(['5:00 bell by audio', '5:00 missed by audio']);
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

  expect(race.spoken().at(-1)).toBe('Yard 1 done in time. Yard 2 has started');
});

test('voice off keeps the whistles and the bell', async () => {
  const race = await startRace();
  race.services.settings.change({ voice: false });

  await race.waitUntil('1:00');

  expect(race.phone.log.heard).toHaveLength(5);
});

test('voice off says nothing', async () => {
  const race = await startRace();
  race.services.settings.change({ voice: false });

  await race.waitUntil('1:00');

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
  await race.waitUntil('1:00');

  expect(race.phone.log.felt).toEqual(['threeMinutes']);
});

test('a new cue volume applies to the next cue', async () => {
  const race = await startRace();
  const play = jest.spyOn(race.devices.sounds, 'play');

  race.services.settings.change({ volume: 0.4 });
  await race.waitUntil('-3:00');

  expect(play).toHaveBeenCalledWith('threeMinutes', 0.4);
});

test('a cue is stopped once it is stale, so that it cannot resume after a call', async () => {
  const race = await startRace();
  const stop = jest.spyOn(race.devices.sounds, 'stop');

  await race.waitUntil('0:05');

  expect(stop).toHaveBeenLastCalledWith('bell');
});

test('a test bell just before the real one does not cut the real one short', async () => {
  const race = await startRace();
  const stop = jest.spyOn(race.devices.sounds, 'stop');
  await race.waitUntil('-0:04');

  await race.services.cues.testBell();
  await race.waitUntil('0:03');

  expect(stop).not.toHaveBeenCalledWith('bell');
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

describe('a runner who stops 60 m short of a 1 km yard', () => {
  let race;

  beforeEach(async () => {
    race = await startRace({ yardDistanceM: 1000, intervalMin: 10 });
    await race.run({ metres: 940.5, finishingAt: '1:30' });
  });

  test('is alerted after 15 s, and every 30 s from then', async () => {
    await race.standUntil('3:00');

    expect(race.heardSince('1:00')).toEqual([
      '1:45 stoppedShort by audio',
      '2:15 stoppedShort by audio',
      '2:45 stoppedShort by audio',
    ]);
  });

  test('hears how far is left', async () => {
    await race.standUntil('1:50');

    expect(race.spoken().at(-1)).toBe('Not finished. 60 metres to go');
  });

  test('is alerted under a roof too, with no fixes', async () => {
    await race.waitUntil('1:50');

    expect(race.heard('stoppedShort')).toHaveLength(1);
  });

  test('is left in peace once moving again', async () => {
    await race.standUntil('1:50');

    await race.run({ metres: 40, finishingAt: '2:10' });

    expect(isStoppedShort(race.live())).toBe(false);
  });

  test('is not urged on after the cutoff', async () => {
    await race.waitUntil('12:00');

    expect(race.heardSince('10:01')).toEqual(['11:00 missed by audio']);
  });
});
