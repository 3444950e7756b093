export const SAMPLE_RATE = 44_100;

/** Mono samples at SAMPLE_RATE, at any level: `master` sets the loudness. */
export type Signal = Float64Array;

export interface Part {
  startS: number;
  signal: Signal;
  gain?: number;
}

export function toSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function render(lengthS: number, valueAt: (timeS: number) => number): Signal {
  return Float64Array.from({ length: toSamples(lengthS) }, (_, i) => valueAt(i / SAMPLE_RATE));
}

export function mix(parts: Part[]): Signal {
  const ends = parts.map(({ startS, signal }) => toSamples(startS) + signal.length);
  const sum = new Float64Array(Math.max(...ends));
  for (const { startS, signal, gain = 1 } of parts) {
    const start = toSamples(startS);
    signal.forEach((value, i) => {
      sum[start + i] = (sum[start + i] ?? 0) + value * gain;
    });
  }
  return sum;
}

/** Ramps both ends to zero, since a wave that is cut off clicks. */
export function fade(signal: Signal, inS: number, outS: number): Signal {
  const last = signal.length - 1;
  return signal.map(
    (value, i) => value * Math.min(1, i / toSamples(inS), (last - i) / toSamples(outS)),
  );
}
