import type { EpochMs } from '../../types/race';

const WINDOW_MS = 30_000;
const SPACING_MS = 5_000;

export interface Split {
  t: EpochMs;
  distanceM: number;
}

/** The splits of the last 30 s, oldest first. */
export function splitsAfter(splits: Split[], split: Split): Split[] {
  const isDue = splits.every(({ t }) => split.t - t >= SPACING_MS);
  return isDue ? [...splits.filter(({ t }) => split.t - t <= WINDOW_MS), split] : splits;
}
