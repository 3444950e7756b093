import { at, timeOf } from './race';

const TIMED_CUES = [
  [180, 'three_whistles'],
  [120, 'two_whistles'],
  [60, 'one_whistle'],
  [3, 'pips'],
  [0, 'cowbell'],
];

/** The five cues of a bell, each once and on its second, as `heardSince` gives them. */
export function cuesOfBell(time, by) {
  return TIMED_CUES.map(([lead, sound]) => `${timeOf(at(time) - lead * 1000)} ${sound} by ${by}`);
}

export const TIMED_SOUNDS = TIMED_CUES.map(([, sound]) => sound);

export const soundsOf = (heard) => heard.map((line) => line.split(' ')[1]);
