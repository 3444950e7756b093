import type { Run } from '../types/race';

/** The most yards, however the race ended. The earlier run keeps a tie; 0 yards is never a best. */
export function personalBest(runs: Run[]): Run | null {
  let best: Run | null = null;
  for (const run of runs) {
    if (run.yardsCompleted > 0 && (best === null || beats(run, best))) best = run;
  }
  return best;
}

function beats(run: Run, other: Run): boolean {
  if (run.yardsCompleted === other.yardsCompleted) return run.firstBellAt < other.firstBellAt;
  return run.yardsCompleted > other.yardsCompleted;
}
