import { saveRaceChanges, type RaceChanges } from '../../db/liveRace';
import type { SaveService } from '../storage/saveService';

const MOST_POINTS_PER_WRITE = 1000;

/**
 * Saves each step of a race. Steps that wait behind a slow or full disk are merged, so that they
 * cost little memory and few transactions.
 */
export function createRaceRecorder(saves: SaveService) {
  let waiting: RaceChanges | null = null;

  return function record({ live, doneYards, points }: RaceChanges): Promise<boolean> {
    if (waiting?.live.race.id === live.race.id && waiting.points.length < MOST_POINTS_PER_WRITE) {
      waiting.live = live;
      waiting.doneYards = waiting.doneYards.concat(doneYards);
      waiting.points = waiting.points.concat(points);
      return saves.flush();
    }

    const changes = { live, doneYards, points };
    waiting = changes;
    return saves.save((sql) => {
      if (waiting === changes) waiting = null;
      return saveRaceChanges(sql, changes);
    });
  };
}
