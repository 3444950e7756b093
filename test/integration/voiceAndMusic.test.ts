import { PLATFORMS, startRace } from './phone/race';

const WORDS_OF_THE_FIRST_BELL = [
  'Three minutes',
  'Two minutes',
  'One minute',
  'Three',
  'Two',
  'One',
  'Yard 1. Go!',
];

describe.each(PLATFORMS)('on a locked %s phone that plays music', (platform) => {
  test('every line is spoken to its end', async () => {
    const race = await startRace(platform);

    await race.waitUntil('0:30');

    expect(race.spokenSince('-5:00')).toEqual(WORDS_OF_THE_FIRST_BELL);
  });

  test('the music is ducked under every line', async () => {
    const race = await startRace(platform);

    await race.run({ metres: 240, from: '0:00', until: '1:20' });
    await race.waitUntil('1:50');

    expect(race.phone.speech.spoken.filter((line) => !line.wasMusicDucked)).toEqual([]);
  });

  test("the words are English, whatever the phone's language", async () => {
    const race = await startRace(platform);

    await race.waitUntil('-2:30');

    expect(race.phone.speech.spoken).toMatchObject([{ options: { language: 'en' } }]);
  });

  test('the music returns after a cue', async () => {
    const race = await startRace(platform);

    await race.waitUntil('0:10');

    expect(race.phone.audio.isMusicDucked()).toBe(false);
  });

  test.each([
    ['between cues', '0:15'],
    ['that cuts the bell short', '0:01'],
    ['across the bell', '-0:20'],
  ])('the music returns after a call %s', async (_, answeredAt) => {
    const race = await startRace(platform);
    await race.waitUntil(answeredAt);

    race.phone.answerCall();
    await race.waitUntil('0:40');
    race.phone.hangUp();
    await race.waitUntil('0:45');

    expect(race.phone.audio.isMusicDucked()).toBe(false);
  });

  test('the music returns after words that never come', async () => {
    const race = await startRace(platform);
    await race.waitUntil('0:01');

    race.hangOnce('speech.speak');
    await race.waitUntil('0:40');

    expect(race.phone.audio.isMusicDucked()).toBe(false);
  });

  test('words that never come do not silence the next line', async () => {
    const race = await startRace(platform);

    race.hangOnce('speech.speak');
    await race.waitUntil('0:30');

    expect(race.spokenSince('-5:00')).toEqual(WORDS_OF_THE_FIRST_BELL.slice(1));
  });

  test('a finish says that the battery is low', async () => {
    const race = await startRace(platform, { battery: { level: 0.3, isCharging: false } });

    await race.run({ metres: 240, from: '0:00', until: '1:20' });
    await race.waitUntil('1:50');

    expect(race.spokenSince('1:00').join(' ')).toMatch(/battery\D*30/i);
  });

  test.each([
    ['is charging', { level: 0.2, isCharging: true }],
    ['gives no level', { level: -1, isCharging: false }],
  ])('a finish says nothing of a battery that %s', async (_, battery) => {
    const race = await startRace(platform, { battery });

    await race.run({ metres: 240, from: '0:00', until: '1:20' });
    await race.waitUntil('1:50');

    expect(race.spokenSince('1:00')).toEqual([expect.not.stringMatching(/battery/i)]);
  });
});

describe('on a locked iPhone that plays music', () => {
  test("the words use the app's audio session, which may play while locked", async () => {
    const race = await startRace('ios');

    await race.waitUntil('-2:30');

    expect(race.phone.speech.spoken[0].options.useApplicationAudioSession).toBe(true);
  });

  test('the music returns after an earbud drops out during the bell', async () => {
    const race = await startRace('ios');
    await race.waitUntil('0:01');

    race.phone.dropEarbud();
    await race.waitUntil('0:30');

    expect(race.phone.audio.isMusicDucked()).toBe(false);
  });
});

test('Android speaks on after a swipe from Recents', async () => {
  const race = await startRace('android');

  race.phone.swipeFromRecents();
  await race.waitUntil('0:30');

  expect(race.spokenSince('-5:00')).toEqual(WORDS_OF_THE_FIRST_BELL);
});
