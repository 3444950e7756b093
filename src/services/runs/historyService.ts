import { loadRoutePoints } from '../../db/trackPoints';
import { loadYards } from '../../db/yards';
import { MOST_DRAWN_POINTS, simplifyLine, yardsToDraw } from '../../race/drawnRoute';
import type { Stores } from '../../stores/createStores';
import type { Position, Run, Yard } from '../../types/race';
import type { Storage } from '../storage/storage';

export interface HistoryService {
  /** A race joins the history as it ends, whether or not its last write has landed. */
  add: (run: Run) => void;
  loadYards: (runId: string) => Promise<Yard[]>;
  /** The lines to draw for a run, one per drawn yard. */
  loadRoute: (runId: string) => Promise<Position[][]>;
}

export function createHistoryService(stores: Stores, { database }: Storage): HistoryService {
  const yardsOf = (runId: string) => database.run((sql) => loadYards(sql, runId));

  return {
    add: (run) => stores.history.setState(({ runs }) => ({ runs: [run, ...runs] })),
    loadYards: yardsOf,
    async loadRoute(runId) {
      const yards = yardsToDraw(await yardsOf(runId));
      const lines = [];
      for (const yard of yards) {
        const points = await database.run((sql) => loadRoutePoints(sql, yard));
        lines.push(simplifyLine(points, MOST_DRAWN_POINTS / yards.length));
      }
      return lines;
    },
  };
}
