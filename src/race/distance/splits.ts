import type { EpochMs } from '../../types/race';

const WINDOW_MS = 30_000;
const SPACING_MS = 5_000;
const LONGEST_PAUSE_MS = 20_000;

export interface Split {
  t: EpochMs;
  distanceM: number;
}

/** The splits of the last 30 s, oldest first. They begin afresh after a pause. */
export function splitsAfter(splits: Split[], split: Split): Split[] {
  const latest = splits.at(-1);
  if (!latest || split.t - latest.t > LONGEST_PAUSE_MS) return [split];
  if (split.t - latest.t < SPACING_MS) return splits;
  return [...splits.filter(({ t }) => split.t - t <= WINDOW_MS), split];
}
