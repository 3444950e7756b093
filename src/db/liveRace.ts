import type { Step } from '../race/step';
import { metresCovered, type LiveRace, type RaceMemory } from '../race/liveRace';
import { completedDistanceM } from '../race/results';
import type { SqlConnection } from '../types/devices';
import { HAS_WHOLE_FORMAT, loadRace, saveRace } from './races';
import { RACE_KEY } from './rows';
import { saveTrackPoints } from './trackPoints';
import { loadLatestYard, saveYard } from './yards';

export type RaceChanges = Omit<Step, 'cues'>;

/** In a rest, most fixes change only the time of the last fix, which a resume does not need. */
export function isWorthSaving({ live, points }: RaceChanges, saved: LiveRace | null): boolean {
  return points.length > 0 || differsBeyond('lastUsableFixAt', live, saved);
}

/**
 * Writes what differs from the state saved last. The active yard's distance, which changes with
 * every fix, goes only into live_race, and a resume works the race's total out from it.
 */
export async function saveRaceChanges(
  sql: SqlConnection,
  { live, doneYards, points }: RaceChanges,
  saved: LiveRace | null,
): Promise<void> {
  const { race, yard, ...memory } = live;
  if (differsBeyond('totalDistanceM', race, saved?.race)) await saveRace(sql, race);
  await sql.runAsync(
    `INSERT OR REPLACE INTO live_race (only_row, race_key, covered_m, progress)
     VALUES (1, ${RACE_KEY}, ?, ?)`,
    [race.id, metresCovered(live), JSON.stringify(memory)],
  );
  for (const doneYard of doneYards) await saveYard(sql, doneYard);
  if (yard && differsBeyond('distanceM', yard, saved?.yard)) await saveYard(sql, yard);
  await saveTrackPoints(sql, race.id, points);
}

function differsBeyond<Record extends object>(
  field: keyof Record,
  record: Record,
  saved: Record | null | undefined,
): boolean {
  const withoutField = (each: Record) => JSON.stringify({ ...each, [field]: undefined });
  return !saved || (record !== saved && withoutField(record) !== withoutField(saved));
}

/** Reads three rows, however long the race has run. A damaged Race over is not reopened. */
export async function loadLiveRace(sql: SqlConnection): Promise<LiveRace | null> {
  const [row] = await sql.getAllAsync<{ raceKey: number; coveredM: number; progress: string }>(
    `SELECT race_key AS raceKey, covered_m AS coveredM, progress
     FROM live_race JOIN races ON key = race_key
     WHERE ended_at IS NULL OR (json_valid(progress) AND ${HAS_WHOLE_FORMAT})`,
    [],
  );
  const race = row && (await loadRace(sql, row.raceKey));
  if (!race) return null;

  const memory = JSON.parse(row.progress) as RaceMemory;
  const yard = await loadLatestYard(sql, race.id);
  if (yard?.status !== 'active') return { ...memory, race, yard };
  return {
    ...memory,
    race: { ...race, totalDistanceM: completedDistanceM(race) + row.coveredM },
    yard: { ...yard, distanceM: row.coveredM },
  };
}

/** The race stays in the history; a launch no longer opens on it. */
export async function closeLiveRace(sql: SqlConnection): Promise<void> {
  await sql.execAsync('DELETE FROM live_race');
}
