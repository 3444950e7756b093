jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const PLAYING = { playing: true, isBuffering: false, error: null };

let audio;
let sounds;

function fakePlayer() {
  const listeners = new Set();
  return {
    listeners,
    volume: 1,
    seekTo: jest.fn(async () => {}),
    play: jest.fn(),
    remove: jest.fn(),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    report: (status) => listeners.forEach((listener) => listener(status)),
  };
}

const settle = () => new Promise(setImmediate);
const newestPlayer = () => audio.createAudioPlayer.mock.results.at(-1).value;

async function playBell(volume = 1) {
  let outcome = 'waiting';
  sounds.play('bell', volume).then(
    () => (outcome = 'confirmed'),
    () => (outcome = 'failed'),
  );
  await settle();
  return { player: newestPlayer(), outcome: () => settle().then(() => outcome) };
}

beforeEach(() => {
  jest.resetModules();
  audio = jest.requireMock('expo-audio');
  audio.createAudioPlayer.mockImplementation(fakePlayer);
  ({ sounds } = jest.requireActual('../sounds'));
});

test('cues are set to play on a muted, locked phone, over music', async () => {
  await sounds.prepare();

  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

test('preparing twice loads each of the nine sounds once', async () => {
  await Promise.all([sounds.prepare(), sounds.prepare()]);

  expect(audio.createAudioPlayer).toHaveBeenCalledTimes(9);
});

test('no player keeps the audio session, which would leave music ducked', async () => {
  await playBell();

  const [, options] = audio.createAudioPlayer.mock.lastCall;
  expect(options).toBeUndefined();
});

test('a cue fails when the audio mode cannot be set', async () => {
  audio.setAudioModeAsync.mockRejectedValue(new Error('Session is busy'));

  const bell = await playBell();

  expect(await bell.outcome()).toBe('failed');
});

test('the next cue sets an audio mode that could not be set before', async () => {
  audio.setAudioModeAsync.mockRejectedValueOnce(new Error('Session is busy'));
  await playBell();

  await playBell();

  expect(audio.setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('a cue does not play until it has been rewound', async () => {
  const seekTo = jest.fn(() => new Promise(() => {}));
  audio.createAudioPlayer.mockReturnValue({ ...fakePlayer(), seekTo });

  const { player } = await playBell();

  expect(seekTo).toHaveBeenCalledWith(0);
  expect(player.play).not.toHaveBeenCalled();
});

test('a volume that a call left halved is set again', async () => {
  const { player } = await playBell(0.8);
  player.volume = 0.4;

  await playBell(0.8);

  expect(player.volume).toBe(0.8);
});

test.each([
  ['playing', PLAYING, 'confirmed'],
  ['loaded but still', { ...PLAYING, playing: false }, 'waiting'],
  ['buffering', { ...PLAYING, isBuffering: true }, 'waiting'],
  ['broken', { ...PLAYING, error: 'Decoder failed' }, 'failed'],
])('a cue follows the report that its player is %s', async (_state, status, outcome) => {
  const bell = await playBell();

  bell.player.report(status);

  expect(await bell.outcome()).toBe(outcome);
});

test('a cue fails when playing throws', async () => {
  const player = fakePlayer();
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  audio.createAudioPlayer.mockReturnValue(player);

  const bell = await playBell();

  expect(await bell.outcome()).toBe('failed');
});

test('the bell after a broken player is played by a new one', async () => {
  const first = await playBell();
  first.player.report({ error: 'Decoder failed' });

  const second = await playBell();

  expect(second.player).not.toBe(first.player);
  expect(second.player.play).toHaveBeenCalledTimes(1);
});

test('120 bells that never start share one player and one listener', async () => {
  for (let yard = 1; yard <= 120; yard++) await playBell();

  expect(audio.createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(newestPlayer().listeners.size).toBe(1);
});

test('a stopped cue is mute, should the phone resume it after a call', async () => {
  const { player } = await playBell();

  sounds.stop('bell');

  expect(player.volume).toBe(0);
});

test('a stopped cue that starts late is not confirmed', async () => {
  const bell = await playBell();

  sounds.stop('bell');
  bell.player.report(PLAYING);

  expect(await bell.outcome()).toBe('failed');
});

test('stopping a cue that never played loads nothing', () => {
  sounds.stop('bell');

  expect(audio.createAudioPlayer).not.toHaveBeenCalled();
});
