import { saveSampleRun } from '../../dev/standIns/sampleRun';
import { aFormat } from './records';
import { launchPhone } from './testRace';

/** A phone whose history holds a run of so many 200 m yards on 1, 2, 3... January 2027. */
export async function phoneWithRuns(yardCounts, options) {
  const race = await launchPhone(options);
  for (const [index, yardsCompleted] of yardCounts.entries()) {
    await saveSampleRun(race.phone.sql, {
      id: `run-${index + 1}`,
      firstBellAt: Date.UTC(2027, 0, index + 1, 12),
      yardsCompleted,
      format: aFormat(),
      pointsPerYard: 20,
    });
  }
  await race.relaunch();
  return race;
}

export const runsOf = (race) => race.services.stores.history.getState().runs;

/** A phone whose history holds one classic run of 30 yards, which is about 2 MB. */
export async function phoneWithLongRun(options) {
  const race = await launchPhone(options);
  const sample = {
    id: 'long',
    firstBellAt: Date.UTC(2026, 0),
    yardsCompleted: 30,
    pointsPerYard: 1000,
  };
  await saveSampleRun(race.phone.sql, sample);
  await race.phone.sql.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  await race.relaunch();
  return race;
}
