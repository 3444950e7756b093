import { SAMPLE_RATE } from './signal';

export type Random = (min: number, max: number) => number;

/** The Park-Miller generator. Math.random takes no seed, and would change the files each run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

/** Gives one sample a call. It keeps its phase, so the pitch can change without a click. */
export function createOscillator(harmonicGains: number[]): (hz: number) => number {
  let phase = 0;
  return (hz) => {
    phase += (2 * Math.PI * hz) / SAMPLE_RATE;
    return harmonicGains.reduce((sum, gain, i) => sum + gain * Math.sin((i + 1) * phase), 0);
  };
}

/** Gives one sample a call of white noise through a two-pole resonator, within about ±1. */
export function createNoiseBand(centreHz: number, widthHz: number, random: Random): () => number {
  const radius = Math.exp((-Math.PI * widthHz) / SAMPLE_RATE);
  const angle = (2 * Math.PI * centreHz) / SAMPLE_RATE;
  const gain = Math.sqrt(1 - radius) * Math.sin(angle);
  let last = 0;
  let beforeLast = 0;
  return () => {
    const feedback = 2 * radius * Math.cos(angle) * last - radius ** 2 * beforeLast;
    beforeLast = last;
    last = gain * random(-1, 1) + feedback;
    return last;
  };
}
