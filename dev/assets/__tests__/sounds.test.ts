import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { CUE_SOUNDS } from '../../../src/utils/cueSounds';

const SOUNDS = path.join(__dirname, '../../../assets/sounds');
const SAMPLES_PER_MS = 44.1;
const AUDIBLE = 0.05;

const readWave = (name) => new WaveFile(readFileSync(path.join(SOUNDS, `${name}.wav`)));
const readSamples = (name) => Array.from(readWave(name).getSamples(), (value) => value / 32768);

/** The stretches of sound that have over 200 ms of quiet between them. */
function readBursts(name) {
  const bursts = [];
  readSamples(name).forEach((value, i) => {
    if (Math.abs(value) < AUDIBLE) return;
    const ms = i / SAMPLES_PER_MS;
    const latest = bursts.at(-1);
    if (latest && ms - latest.endMs <= 200) latest.endMs = ms;
    else bursts.push({ startMs: ms, endMs: ms });
  });
  return bursts;
}

test('the folder holds a sound for each cue, the silence under speech, and no other', () => {
  const expected = Object.values(CUE_SOUNDS).map(({ name }) => `${name}.wav`);
  const found = readdirSync(SOUNDS).filter((file) => file.endsWith('.wav'));
  expect(found.sort()).toEqual([...new Set(expected), 'silence.wav'].sort());
});

describe.each(Object.values(CUE_SOUNDS))('$name', ({ name, lengthMs }) => {
  test('is 16-bit mono PCM at 44.1 kHz', () => {
    expect(readWave(name).fmt).toMatchObject({
      audioFormat: 1,
      bitsPerSample: 16,
      numChannels: 1,
      sampleRate: 44100,
    });
  });

  test('is as long as the app expects', () => {
    expect(readSamples(name).length / SAMPLES_PER_MS).toBeCloseTo(lengthMs);
  });

  test('averages within 12 dB of full scale, gaps included', () => {
    const samples = readSamples(name);
    const power = samples.reduce((sum, value) => sum + value ** 2, 0) / samples.length;
    expect(10 * Math.log10(power)).toBeGreaterThan(-12);
  });

  test('never clips', () => {
    const peak = readSamples(name).reduce((most, value) => Math.max(most, Math.abs(value)), 0);
    expect(peak).toBeLessThan(0.9);
  });

  test('starts within 5 ms', () => {
    expect(readBursts(name)[0].startMs).toBeLessThan(5);
  });

  test.each([
    ['begins', 0],
    ['ends', -1],
  ])('%s on zero, so that it does not click', (_end, place) => {
    expect(readSamples(name).at(place)).toBe(0);
  });
});

test.each([
  ['threeMinutes', 3],
  ['twoMinutes', 2],
  ['oneMinute', 1],
])('%s has one blast for each minute', (kind, minutes) => {
  expect(readBursts(CUE_SOUNDS[kind].name)).toHaveLength(minutes);
});

test('the pips start at 0, 1 and 2 s', () => {
  const startsS = readBursts(CUE_SOUNDS.countdown.name).map(({ startMs }) => startMs / 1000);
  expect(startsS).toEqual([expect.closeTo(0), expect.closeTo(1), expect.closeTo(2)]);
});

test('each pip is under 200 ms, to leave room for the voice', () => {
  const lengthsMs = readBursts(CUE_SOUNDS.countdown.name).map((pip) => pip.endMs - pip.startMs);
  expect(Math.max(...lengthsMs)).toBeLessThan(200);
});
