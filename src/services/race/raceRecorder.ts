import { saveRaceChanges, type RaceChanges } from '../../db/liveRace';
import type { LiveRace } from '../../race/liveRace';
import type { TrackPoint, Yard } from '../../types/race';
import type { Storage } from '../storage/saveService';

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
  let written: LiveRace | null = null;
  let isWriteQueued = false;

  async function writeNext(): Promise<void> {
    const live = latest;
    const doneYards = [...waitingYards];
    const points = waitingPoints.slice(0, MOST_POINTS_PER_WRITE);
    await database.write((sql) => saveRaceChanges(sql, { live, doneYards, points }));
    written = live;
    waitingYards.splice(0, doneYards.length);
    waitingPoints.splice(0, points.length);
  }

  async function writeAll(): Promise<void> {
    while (written !== latest || waitingPoints.length > 0) await writeNext();
    isWriteQueued = false;
  }

  return {
    record({ live, doneYards, points }) {
      latest = live;
      waitingYards.push(...doneYards);
      waitingPoints.push(...points);
      if (isWriteQueued) return;
      isWriteQueued = true;
      void saves.keepTrying(writeAll);
    },
  };
}
