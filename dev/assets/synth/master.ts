import { toSamples, type Signal } from './signal';

const FULL_SCALE = 32_767;
/** 1 dB under full scale leaves room for the phone's resampling to overshoot. */
const CEILING = 0.89;

/** Rounds off the peaks so that the rest can be louder. A higher drive is louder and harsher. */
export function saturate(signal: Signal, drive: number): Signal {
  return normalise(signal).map((value) => Math.tanh(drive * value));
}

/** Gives 16-bit samples of exactly this length, as loud as they can safely be. */
export function master(signal: Signal, lengthMs: number): Int16Array {
  const pcm = new Int16Array(toSamples(lengthMs / 1000));
  if (signal.length > pcm.length) {
    throw new Error(`The sound is longer than the ${lengthMs} ms that CUE_SOUNDS gives it.`);
  }
  pcm.set(normalise(signal).map((value) => Math.round(value * CEILING * FULL_SCALE)));
  return pcm;
}

function normalise(signal: Signal): Signal {
  const peak = signal.reduce((highest, value) => Math.max(highest, Math.abs(value)), 0);
  return signal.map((value) => value / peak);
}
