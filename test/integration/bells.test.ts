import { cuesOfBell, soundsOf, TIMED_SOUNDS } from './phone/cues';
import { at, CLASSIC, PLATFORMS, startRace } from './phone/race';

describe.each(PLATFORMS)('on a locked %s phone', (platform) => {
  test('a race of one yard done and one missed is heard from start to end', async () => {
    const race = await startRace(platform);

    await race.run({ metres: 240, from: '0:00', until: '1:20' });
    await race.run({ metres: 100, from: '5:00', until: '5:40' });
    await race.waitUntil('15:00');

    const ofTheRace = [...TIMED_SOUNDS, 'finish', 'missed'];
    const sounds = soundsOf(race.heardSince('-5:00')).filter((each) => ofTheRace.includes(each));
    expect(sounds).toEqual([...TIMED_SOUNDS, 'finish', ...TIMED_SOUNDS, ...TIMED_SOUNDS, 'missed']);
  });

  test('each timed cue sounds once, on its second', async () => {
    const race = await startRace(platform);

    await race.waitUntil('0:30');

    expect(race.heardSince('-5:00')).toEqual(cuesOfBell('0:00', 'audio'));
  });

  test('the cues sound with the ringer off', async () => {
    const race = await startRace(platform, { isRingerOn: false });

    await race.waitUntil('0:30');

    expect(race.heardSince('-5:00')).toEqual(cuesOfBell('0:00', 'audio'));
  });

  test('the cues sound after half an hour in the chair', async () => {
    const race = await startRace(platform, { format: { intervalSec: 35 * 60 } });
    await race.run({ metres: 240, from: '0:00', until: '1:20' });

    await race.waitUntil('35:30');

    expect(race.heardSince('2:00')).toEqual(cuesOfBell('35:00', 'audio'));
  });

  test('with the media volume at zero, the notification rings the bell', async () => {
    const race = await startRace(platform, { mediaVolume: 0 });

    await race.waitUntil('0:30');

    expect(race.heard('cowbell')).toEqual([expect.stringMatching(/^0:0[0-2] .* notification$/)]);
  });

  test('a runner who sleeps through that bell is called by notification too', async () => {
    const race = await startRace(platform, { mediaVolume: 0, format: CLASSIC });

    await race.waitUntil('1:20');

    expect(race.heardSince('0:30')).toEqual(['1:00 cowbell by notification']);
  });

  test('the screens are told of a media volume at zero', async () => {
    const race = await startRace(platform, { mediaVolume: 0 });

    expect(race.store('phone').isMuted).toBe(true);
  });

  test("a cue volume of zero is the runner's choice, which no notification overrules", async () => {
    const race = await startRace(platform);

    race.phone.services.settings.change({ volume: 0 });
    await race.waitUntil('0:30');

    expect(race.heardSince('-5:00')).toEqual([]);
  });

  test.each([
    ['cannot be loaded', 'audio.load'],
    ['never starts', 'audio.start'],
  ])('a bell whose sound %s rings by notification, 2 s late', async (_, step) => {
    const race = await startRace(platform);

    race.fail(step);
    await race.waitUntil('0:30');

    expect(race.heard('cowbell')).toEqual(['0:02 cowbell by notification']);
  });

  test('the bell after a broken player is played by a new one', async () => {
    const race = await startRace(platform);

    race.fail('audio.load');
    await race.run({ metres: 240, from: '0:00', until: '1:20' });
    race.mend();
    await race.waitUntil('5:30');

    expect(race.heardSince('1:30')).toEqual(cuesOfBell('5:00', 'audio'));
  });

  test('a bell during a phone call is heard once', async () => {
    const race = await startRace(platform);
    await race.waitUntil('-0:30');

    race.phone.answerCall();
    await race.waitUntil('0:20');
    race.phone.hangUp();
    await race.waitUntil('0:50');

    expect(race.heard('cowbell')).toHaveLength(1);
  });

  test('a bell that a call cuts short does not play on after it', async () => {
    const race = await startRace(platform);
    await race.waitUntil('0:01');

    race.phone.answerCall();
    await race.waitUntil('0:20');
    race.phone.hangUp();
    await race.waitUntil('0:50');

    expect(race.heardSince('0:01')).toEqual([]);
  });

  test('every cue comes with a vibration that a pocket feels', async () => {
    const race = await startRace(platform, { format: { courseType: 'outAndBack' } });

    await race.run({ metres: 240, from: '0:00', until: '1:20' });
    await race.run({ metres: 190, from: '5:00', until: '6:00' });
    await race.waitUntil('11:00');

    const felt = race.phone.reactNative.vibrations.filter(({ lengthMs }) => lengthMs >= 400);
    const isFelt = (cue) => felt.some(({ at }) => Math.abs(at - cue.at) < 1000);
    expect(race.system.heard.filter((cue) => !isFelt(cue))).toEqual([]);
  });

  test('a cue vibrates though its haptic fails', async () => {
    const race = await startRace(platform);

    race.fail('haptics');
    await race.waitUntil('-2:30');

    expect(race.phone.reactNative.vibrations).toHaveLength(1);
  });

  test('no player idles between cues', async () => {
    const race = await startRace(platform, { format: CLASSIC });

    await race.run({ metres: 150, from: '0:00', until: '1:00' });

    expect(race.phone.audio.playerCount()).toBe(0);
  });

  test('nothing sounds after a quit between two whistles', async () => {
    const race = await startRace(platform);
    await race.waitUntil('-1:30');

    race.phone.open();
    race.quit();
    await race.waitUntil('20:00');

    expect(race.heardSince('-1:30')).toEqual([]);
  });
});

test("the screens are told of Android's vibrate mode", async () => {
  const race = await startRace('android', { isRingerOn: false });

  expect(race.store('phone').isRingerSilenced).toBe(true);
});

describe('on a locked Android phone with no fixes to wake the app', () => {
  const isForTheBell = (delayMs) => Date.now() + delayMs === at('0:00');

  async function raceBeforeTheBell() {
    const race = await startRace('android', { seesTheSky: false });
    await race.waitUntil('-0:30');
    return race;
  }

  test('a wake-up whose native call fails still rings the bell', async () => {
    const race = await raceBeforeTheBell();

    race.failOnce('wakeUp', isForTheBell);
    await race.waitUntil('0:30');

    expect(race.heard('cowbell')).toEqual(['0:00 cowbell by audio']);
  });

  test('a wake-up whose native call never answers still rings the bell', async () => {
    const race = await raceBeforeTheBell();

    race.hangOnce('wakeUp', isForTheBell);
    await race.waitUntil('0:30');

    expect(race.heard('cowbell')).toEqual(['0:00 cowbell by audio']);
  });

  test('the notification rings the bell when every wake-up fails', async () => {
    const race = await raceBeforeTheBell();

    race.fail('wakeUp');
    await race.waitUntil('0:30');

    expect(race.heard('cowbell')).toEqual([expect.stringMatching(/^0:0[0-2] .* notification$/)]);
  });
});
