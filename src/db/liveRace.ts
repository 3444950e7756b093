import type { Step } from '../race/step';
import type { LiveRace, RaceMemory } from '../race/liveRace';
import type { SqlConnection } from '../types/devices';
import { loadRace, saveRace } from './races';
import { RACE_KEY } from './rows';
import { saveTrackPoints } from './trackPoints';
import { loadLatestYard, saveYard } from './yards';

export type RaceChanges = Omit<Step, 'cues'>;

export async function saveRaceChanges(sql: SqlConnection, changes: RaceChanges): Promise<void> {
  const { race, yard, ...progress } = changes.live;
  await saveRace(sql, race);
  await sql.runAsync(
    `INSERT OR REPLACE INTO live_race (only_row, race_key, progress) VALUES (1, ${RACE_KEY}, ?)`,
    [race.id, JSON.stringify(progress)],
  );
  for (const doneYard of changes.doneYards) await saveYard(sql, doneYard);
  // A done yard was saved above when it finished, and no fix of the rest changes it.
  if (yard && yard.status !== 'done') await saveYard(sql, yard);
  await saveTrackPoints(sql, race.id, changes.points);
}

/** Reads three rows, however long the race has run. */
export async function loadLiveRace(sql: SqlConnection): Promise<LiveRace | null> {
  const [row] = await sql.getAllAsync<{ raceKey: number; progress: string }>(
    'SELECT race_key AS raceKey, progress FROM live_race',
    [],
  );
  const race = row && (await loadRace(sql, row.raceKey));
  if (!race) return null;
  const yard = await loadLatestYard(sql, race.id);
  return { ...(JSON.parse(row.progress) as RaceMemory), race, yard };
}

/** The race stays in the history; a launch no longer opens on it. */
export async function closeLiveRace(sql: SqlConnection): Promise<void> {
  await sql.execAsync('DELETE FROM live_race');
}
