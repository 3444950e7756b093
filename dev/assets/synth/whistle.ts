import { fade, mix, render, type Signal } from './signal';
import { createNoiseBand, createOscillator, createRandom, type Random } from './sources';

const PITCH_HZ = 2950;
const TRILL_DEPTH_HZ = 170;

/** Blasts of a pea whistle, one at each start. */
export function whistleBlasts(startsS: number[], blastS: number): Signal {
  const random = createRandom(4167);
  return mix(startsS.map((startS) => ({ startS, signal: blast(blastS, random) })));
}

/** Each time the pea circles past the whistle's mouth it bends the pitch and chokes the tone. */
function blast(lengthS: number, random: Random): Signal {
  const chamber = createOscillator([1, 0.1, 0.04]);
  const pea = createOscillator([1, 0.25]);
  const peaHz = random(36, 41);
  const tumble = createNoiseBand(12, 20, random);
  const breath = createNoiseBand(PITCH_HZ, 1600, random);

  const signal = render(lengthS, (timeS) => {
    const pressure = Math.min(1, timeS / 0.04, (lengthS - timeS) / 0.07);
    const trill = pea(peaHz * (0.6 + 0.4 * pressure + 0.3 * tumble()));
    const hz = PITCH_HZ * (0.88 + 0.12 * pressure) + TRILL_DEPTH_HZ * trill;
    return chamber(hz) * (0.75 + 0.25 * trill) + 0.16 * breath();
  });
  return fade(signal, 0.008, 0.04);
}
