import { deleteRace } from '../../db/races';
import { loadRoutePoints } from '../../db/trackPoints';
import { loadYards } from '../../db/yards';
import { t } from '../../i18n';
import { MOST_DRAWN_POINTS, simplifyLine, yardsToDraw } from '../../race/drawnRoute';
import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import type { Position, Run, Yard } from '../../types/race';
import { attempt } from '../attempt';
import type { Storage } from '../storage/saveService';

export interface HistoryService {
  /** A race joins the history as it ends, whether or not its last write has landed. */
  add: (run: Run) => void;
  loadYards: (runId: string) => Promise<Yard[]>;
  /** The lines to draw for a run, one per drawn yard. */
  loadRoute: (runId: string) => Promise<Position[][]>;
  remove: (run: Run) => Promise<void>;
}

export function createHistoryService(
  { toasts }: Devices,
  stores: Stores,
  { database, saves }: Storage,
): HistoryService {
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
    async remove(run) {
      // It leaves the list at once: wiping a long run's points takes seconds.
      stores.history.setState(({ runs }) => ({ runs: runs.filter(({ id }) => id !== run.id) }));
      // An unsaved change that was retried later would bring the run back.
      const isDeleted =
        (await saves.flush()) &&
        (await attempt('delete a run', () => database.write((sql) => deleteRace(sql, run.id))));
      if (isDeleted) return;

      const runs = [...stores.history.getState().runs, run];
      stores.history.setState({ runs: runs.sort((a, b) => b.firstBellAt - a.firstBellAt) });
      toasts.show('error', t('runs.deleteFailed'));
    },
  };
}
