import { isWorthSaving, saveRaceChanges, type RaceChanges } from '../../db/liveRace';
import type { LiveRace } from '../../race/liveRace';
import type { TrackPoint, Yard } from '../../types/race';
import type { Storage } from '../storage/storage';

const MOST_POINTS_PER_WRITE = 1000;

export interface RaceRecorder {
  record: (changes: RaceChanges) => void;
}

/**
 * Saves the steps of one race. Behind a slow or full disk, points and done yards queue up, but
 * only the latest state is kept.
 */
export function createRaceRecorder({ database, saves }: Storage, first: LiveRace): RaceRecorder {
  const waitingYards: Yard[] = [];
  const waitingPoints: TrackPoint[] = [];
  let latest = first;
  let saved: LiveRace | null = null;
  let isWriteQueued = false;

  function nextChanges(): RaceChanges {
    const points = waitingPoints.slice(0, MOST_POINTS_PER_WRITE);
    return { live: latest, doneYards: [...waitingYards], points };
  }

  async function write(changes: RaceChanges): Promise<void> {
    await database.write((sql) => saveRaceChanges(sql, changes, saved));
    saved = changes.live;
    waitingYards.splice(0, changes.doneYards.length);
    waitingPoints.splice(0, changes.points.length);
  }

  async function writeAll(): Promise<void> {
    while (isWorthSaving(nextChanges(), saved)) await write(nextChanges());
    isWriteQueued = false;
  }

  return {
    record({ live, doneYards, points }) {
      latest = live;
      waitingYards.push(...doneYards);
      waitingPoints.push(...points);
      if (isWriteQueued || !isWorthSaving(nextChanges(), saved)) return;
      isWriteQueued = true;
      saves.saveRace(live.race.id, writeAll);
    },
  };
}
