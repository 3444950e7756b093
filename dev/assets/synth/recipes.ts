import type { CueKind } from '../../../src/types/cues';
import { shakenCowbell } from './cowbell';
import { mix, type Signal } from './signal';
import { swoop, TIMBRES, tone } from './tones';
import { whistleBlasts } from './whistle';

const NOTE_HZ = { A5: 880, C6: 1047, Eb6: 1245, E6: 1319, G6: 1568, C7: 2093 };

/**
 * Every cue has a rhythm or a tune of its own, since a pocket muffles timbre. Their energy lies
 * between 0.8 and 4 kHz, where a phone's speaker is loud and the ear is keen.
 */
export const RECIPES: Record<CueKind, () => Signal> = {
  threeMinutes: () => whistleBlasts([0, 0.85, 1.7], 0.58),
  twoMinutes: () => whistleBlasts([0, 0.85], 0.58),
  oneMinute: () => whistleBlasts([0], 0.95),
  // Short pips leave the gaps to the voice.
  countdown: () => repeat(tone(TIMBRES.clear, 1760, 0.16), 3, 1),
  bell: () => shakenCowbell(3),
  // One glide out and back: anything repeated could be counted as whistles.
  turnaround: () => swoop(TIMBRES.horn, 800, 1700, 0.95),
  finish: risingFanfare,
  notStarted: () => shakenCowbell(3),
  // Only the finish has notes that rise, so that nothing else can be taken for it.
  noGps: () => repeat(fallingCall(), 4, 0.5),
  gpsBack: () => repeat(tone(TIMBRES.horn, NOTE_HZ.C6, 0.15), 2, 0.22),
  behindPace: () => repeat(gallop(), 4, 0.45),
  stoppedShort: urgentStutter,
  missed: fallingHorn,
  trackingStopped: twoToneAlarm,
};

function risingFanfare(): Signal {
  const short = (hz: number) => tone(TIMBRES.clear, hz, 0.13, 0.05);
  const held = (hz: number) => tone(TIMBRES.clear, hz, 1, 0.6);
  return mix([
    { startS: 0, signal: short(NOTE_HZ.C6) },
    { startS: 0.13, signal: short(NOTE_HZ.E6) },
    { startS: 0.26, signal: short(NOTE_HZ.G6) },
    { startS: 0.39, signal: held(NOTE_HZ.C7), gain: 0.75 },
    { startS: 0.39, signal: held(NOTE_HZ.G6), gain: 0.2 },
    { startS: 0.39, signal: held(NOTE_HZ.E6), gain: 0.2 },
  ]);
}

function fallingCall(): Signal {
  return mix([
    { startS: 0, signal: tone(TIMBRES.horn, NOTE_HZ.G6, 0.12) },
    { startS: 0.12, signal: tone(TIMBRES.horn, NOTE_HZ.A5, 0.24, 0.08) },
  ]);
}

function gallop(): Signal {
  const beat = (lengthS: number) => tone(TIMBRES.buzzer, NOTE_HZ.A5, lengthS);
  return mix([
    { startS: 0, signal: beat(0.06) },
    { startS: 0.1, signal: beat(0.06) },
    { startS: 0.2, signal: beat(0.15) },
  ]);
}

function urgentStutter(): Signal {
  return repeat(tone(TIMBRES.buzzer, 1200, 0.065), 16, 0.1);
}

function fallingHorn(): Signal {
  return mix([
    { startS: 0, signal: tone(TIMBRES.horn, NOTE_HZ.Eb6, 0.45, 0.06) },
    { startS: 0.45, signal: tone(TIMBRES.horn, NOTE_HZ.C6, 0.45, 0.06) },
    { startS: 0.9, signal: tone(TIMBRES.horn, NOTE_HZ.A5, 1.5, 0.7) },
  ]);
}

function twoToneAlarm(): Signal {
  const highThenLow = mix([
    { startS: 0, signal: tone(TIMBRES.buzzer, 1300, 0.25) },
    { startS: 0.25, signal: tone(TIMBRES.buzzer, 920, 0.25) },
  ]);
  return repeat(highThenLow, 10, 0.5);
}

function repeat(signal: Signal, times: number, everyS: number): Signal {
  return mix(Array.from({ length: times }, (_, i) => ({ startS: i * everyS, signal })));
}
