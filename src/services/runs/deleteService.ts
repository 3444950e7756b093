import {
  giveBackFreePages,
  hasDeletedRuns,
  markRunDeleted,
  wipeOneDeletedYard,
} from '../../db/deletedRuns';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import type { Devices } from '../../types/devices';
import type { Run } from '../../types/race';
import { attempt } from '../attempt';
import type { Storage } from '../storage/storage';
import { failureOf, withAdvice } from '../storage/storageFailure';

export interface DeleteService {
  /** Final after one small write. Resolves once the run's points have gone too. */
  deleteRun: (run: Run) => Promise<void>;
  /** Wipes whatever is left of deleted runs, a yard at a time. Never rejects. */
  finishWiping: () => Promise<unknown>;
}

export function createDeleteService(
  { files, toasts }: Devices,
  stores: Stores,
  { database, saves, withWholeRuns }: Storage,
): DeleteService {
  async function wipe(): Promise<void> {
    if (!(await database.run(hasDeletedRuns))) return;
    // An export is of no use once it has been shared, so those of other runs may go too.
    await attempt('delete the exports', () => withWholeRuns(async () => files.deleteAll()));
    while (await database.run(hasDeletedRuns)) {
      await withWholeRuns(() => database.run(wipeOneDeletedYard));
    }
    if (!raceUnderWay(stores)) await database.run(giveBackFreePages);
  }

  const finishWiping = () => attempt('wipe deleted runs', wipe);

  function putBack(run: Run): void {
    const runs = [...stores.history.getState().runs, run];
    stores.history.setState({ runs: runs.sort((a, b) => b.firstBellAt - a.firstBellAt) });
  }

  return {
    async deleteRun(run) {
      stores.history.setState(({ runs }) => ({ runs: runs.filter(({ id }) => id !== run.id) }));
      // An unsaved change that was retried later would bring the run back.
      const failure =
        (await saves.flushRace(run.id)) ??
        (await failureOf(files, 'delete a run', () =>
          database.write((sql) => markRunDeleted(sql, run.id)),
        ));
      if (failure) {
        putBack(run);
        return toasts.show('error', withAdvice(t('runs.deleteFailed'), failure));
      }
      await finishWiping();
    },
    finishWiping,
  };
}
