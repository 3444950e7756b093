import { workoutsOf, workoutYard, type Workout } from '../../companions/workouts';
import { loadWorkoutRoute, markSavedToHealth } from '../../db/health';
import { isRaceStored } from '../../db/races';
import { loadYards } from '../../db/yards';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import type { Run } from '../../types/race';
import { attempt } from '../attempt';
import type { Storage } from '../storage/storage';
import { withAdvice } from '../storage/storageFailure';
import { transferRun, type OnProgress } from './transferRun';

export interface HealthService {
  isAvailable: boolean;
  /** Tells the runner how it went with a toast. Never rejects. */
  save: (run: Run) => Promise<void>;
}

export function createHealthService(
  { clock, health, toasts }: Devices,
  stores: Stores,
  { database, saves, withWholeRuns }: Storage,
): HealthService {
  async function write(run: Run, workouts: Workout[], onProgress: OnProgress): Promise<void> {
    const yardCount = workouts.flatMap(({ yards }) => yards).length;
    for (const { outline, yards } of workouts) {
      await health.begin(outline);
      for (const yard of yards) {
        const route = await database.run((sql) => loadWorkoutRoute(sql, yard));
        await health.addYard(workoutYard(run, outline, yard, route));
        onProgress(yard.index / yardCount);
      }
      const isWhole = await database.run((sql) => isRaceStored(sql, run.id));
      if (!isWhole) throw new Error('All data was deleted during the save.');
      await health.finish();
    }
  }

  function markSaved({ id }: Run): void {
    const healthSavedAt = clock.now();
    stores.history.setState(({ runs }) => ({
      runs: runs.map((run) => (run.id === id ? { ...run, healthSavedAt } : run)),
    }));
    void saves.save((sql) => markSavedToHealth(sql, id, healthSavedAt));
  }

  async function save(run: Run, onProgress: OnProgress): Promise<void> {
    const yards = await database.run((sql) => loadYards(sql, run.id));
    // With the time as its version, each save replaces whatever an earlier one left in Health.
    const workouts = workoutsOf(run, yards, Math.floor(clock.now()));
    if (workouts.length === 0) return toasts.show('error', t('companions.health.empty'));
    const isAllowed = await health.requestAccess();
    if (!isAllowed) return toasts.show('error', t('companions.health.refused'));

    await write(run, workouts, onProgress);
    markSaved(run);
    toasts.show('success', t('companions.health.saved', { count: workouts.length }));
  }

  async function saveOrReport(run: Run, onProgress: OnProgress): Promise<void> {
    if (await attempt('save to Health', () => save(run, onProgress))) return;
    await attempt('discard a workout', health.discard);
    await attempt('show a toast', () => toasts.show('error', t('companions.health.failed')));
  }

  return {
    isAvailable: health.isAvailable,
    save: (run) =>
      transferRun(stores, run, 'health', async (onProgress) => {
        const failure = await saves.flushRace(run.id);
        if (failure) return toasts.show('error', withAdvice(t('runs.unsaved'), failure));
        await withWholeRuns(() => saveOrReport(run, onProgress));
      }),
  };
}
