import { saturate } from './master';
import { fade, mix, render, type Part, type Signal } from './signal';
import { createNoiseBand, createRandom, type Random } from './sources';

/**
 * Folded sheet steel rings at unrelated pitches and dies fast, so it clanks where a cast bell
 * sings. The close pairs beat against each other, as two unequal walls do.
 */
const PARTIALS = [
  { hz: 587, gain: 0.4, decayS: 0.13 },
  { hz: 872, gain: 1, decayS: 0.17 },
  { hz: 883, gain: 0.35, decayS: 0.14 },
  { hz: 1319, gain: 0.9, decayS: 0.14 },
  { hz: 1611, gain: 0.6, decayS: 0.1 },
  { hz: 2047, gain: 0.9, decayS: 0.11 },
  { hz: 2071, gain: 0.45, decayS: 0.09 },
  { hz: 2533, gain: 0.8, decayS: 0.08 },
  { hz: 2988, gain: 0.7, decayS: 0.07 },
  { hz: 3371, gain: 0.55, decayS: 0.055 },
  { hz: 3842, gain: 0.5, decayS: 0.045 },
  { hz: 4519, gain: 0.4, decayS: 0.035 },
  { hz: 5377, gain: 0.3, decayS: 0.025 },
  { hz: 6463, gain: 0.25, decayS: 0.02 },
  { hz: 7741, gain: 0.2, decayS: 0.012 },
];

const RING_S = 0.55;

/** A cowbell shaken by hand, then left to ring out. */
export function shakenCowbell(lengthS: number): Signal {
  const random = createRandom(6706);
  const strikes: Part[] = [];
  let startS = 0;
  while (startS + RING_S <= lengthS) {
    // A wrist throws the clapper hard at one wall, and it soon falls back softly on the other.
    const isThrow = strikes.length % 2 === 0;
    const gain = isThrow ? random(0.85, 1) : random(0.55, 0.8);
    strikes.push({ startS, gain, signal: strike(random) });
    startS += isThrow ? random(0.105, 0.135) : random(0.14, 0.18);
  }
  return saturate(mix(strikes), 3.5);
}

/** A loose clapper bounces once on the wall that it hits. */
function strike(random: Random): Signal {
  const bounceS = random(0.014, 0.03);
  return mix([
    { startS: 0, signal: ring(RING_S, random) },
    { startS: 0, signal: clack(random), gain: 2.5 },
    { startS: bounceS, signal: ring(RING_S / 2, random), gain: random(0.1, 0.3) },
    { startS: bounceS, signal: clack(random), gain: 0.7 },
  ]);
}

/** The clapper never lands on the same spot twice, so each ring has its own blend of partials. */
function ring(lengthS: number, random: Random): Signal {
  const partials = PARTIALS.map(({ hz, gain, decayS }) => {
    const phase = random(0, 2 * Math.PI);
    const signal = render(
      lengthS,
      (timeS) => Math.sin(2 * Math.PI * hz * timeS + phase) * Math.exp(-timeS / decayS),
    );
    return { startS: 0, signal, gain: gain * random(0.6, 1.2) };
  });
  return fade(mix(partials), 0.0005, lengthS / 3);
}

function clack(random: Random): Signal {
  const noise = createNoiseBand(3000, 2500, random);
  const burst = render(0.03, (timeS) => noise() * Math.exp(-timeS / 0.005));
  return fade(burst, 0.0005, 0.005);
}
