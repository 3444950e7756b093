import { fade, render, type Signal } from './signal';
import { createOscillator } from './sources';

/** Each timbre is the gains of a tone's harmonics, from the fundamental up. */
export const TIMBRES = {
  clear: [1, 0.15, 0.1],
  horn: [1, 0.7, 0.5, 0.25, 0.1],
  buzzer: [1, 0, 0.5, 0, 0.2],
};

export function tone(timbre: number[], hz: number, lengthS: number, releaseS = 0.012): Signal {
  const oscillator = createOscillator(timbre);
  const signal = render(lengthS, () => oscillator(hz));
  return fade(signal, 0.005, releaseS);
}

/** A tone that glides up to `topHz` and back down. */
export function swoop(timbre: number[], bottomHz: number, topHz: number, lengthS: number): Signal {
  const oscillator = createOscillator(timbre);
  const signal = render(lengthS, (timeS) =>
    oscillator(bottomHz + (topHz - bottomHz) * Math.sin((Math.PI * timeS) / lengthS)),
  );
  return fade(signal, 0.005, 0.03);
}
