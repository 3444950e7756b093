import { loadRuns } from '../../src/db/races';
import { loadYards } from '../../src/db/yards';
import type { EpochMs } from '../../src/types/race';
import type { FakePhone } from '../../test/fakes/fakePhone';
import type { ReplayOptions } from './options';

/** What the database holds after a replay, and what the runner heard. */
export async function reportRace({ sql, log }: FakePhone, options: ReplayOptions) {
  const seconds = (at: EpochMs) => (at - options.firstBellAt) / 1000;
  const tenths = (metres: number) => Math.round(metres * 10) / 10;
  // There is no run after a quit before the first bell, which discards the race.
  const [run] = await loadRuns(sql);
  const yards = run ? await loadYards(sql, run.id) : [];

  return {
    endReason: run?.endReason ?? 'quit',
    endedAtS: run ? seconds(run.endedAt) : options.quitAtS,
    yardsCompleted: run?.yardsCompleted ?? 0,
    totalDistanceM: tenths(run?.totalDistanceM ?? 0),
    yards: yards.map(({ status, distanceM, finishedAt }) => ({
      status,
      distanceM: tenths(distanceM),
      finishedAtS: finishedAt === null ? null : seconds(finishedAt),
    })),
    cues: log.heard.map(({ at, kind, by }) => ({ atS: seconds(at), kind, by })),
  };
}
