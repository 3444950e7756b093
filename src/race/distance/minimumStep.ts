import type { Motion } from './signal';

const STEPS: Record<Motion, { shortestM: number; perAccuracy: number }> = {
  moving: { shortestM: 3, perAccuracy: 0.5 },
  unsure: { shortestM: 6, perAccuracy: 1.25 },
  standing: { shortestM: 20, perAccuracy: 2 },
};
const JITTER_PER_SCATTER = 8;
// The width of the widest usable error circle.
const WIDEST_JITTER_M = 60;
// Poor accuracy alone must not swallow a small course.
const LONGEST_SMOOTH_STEP_M = 30;
const FIRST_STEP_FACTOR = 2;
const SHORTEST_LEG_M = 5;
const SHORTEST_PROGRESS_M = 3;
// A walk at 0.8 m/s covers this in 9 s, well before it could be taken for a stop.
const LONGEST_PROGRESS_M = 7;

export interface Noise {
  motion: Motion;
  accuracyM: number;
  scatterM: number;
}

/** How far apart two fixes must be before the difference is more than noise. */
export function minimumStepM(noise: Noise): number {
  const { shortestM, perAccuracy } = STEPS[noise.motion];
  const forAccuracyM = Math.min(perAccuracy * noise.accuracyM, LONGEST_SMOOTH_STEP_M);
  return Math.max(shortestM, forAccuracyM, jitterM(noise));
}

/** The first step fixes the start for good, so it waits for more evidence. */
export function firstStepM(noise: Noise): number {
  const stepM = minimumStepM(noise);
  return Math.max(stepM, Math.min(FIRST_STEP_FACTOR * stepM, LONGEST_SMOOTH_STEP_M));
}

/** Fixes that lead smoothly onward vouch for each other, so poor accuracy need not cut a bend. */
export function legM(noise: Noise): number {
  return Math.max(SHORTEST_LEG_M, minimumStepM({ ...noise, accuracyM: 0 }));
}

/** The shortest move that shows that the runner has not stopped. */
export function progressM(noise: Noise): number {
  const halfStepM = minimumStepM(noise) / 2;
  const moveM = Math.min(Math.max(halfStepM, SHORTEST_PROGRESS_M), LONGEST_PROGRESS_M);
  return noise.motion === 'standing' ? Math.max(moveM, jitterM(noise)) : moveM;
}

/** How far apart two fixes of one spot can be, going by the recent scatter. */
export function jitterM({ scatterM }: Noise): number {
  return Math.min(JITTER_PER_SCATTER * scatterM, WIDEST_JITTER_M);
}
