import { createDatabase } from '../../db/database';
import { listMigrations } from '../../db/migrations/migrations';
import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import { createQueue } from '../../utils/queue';
import { createSaveService } from './saveService';

export type Storage = ReturnType<typeof createStorage>;

export function createStorage(devices: Devices, stores: Stores) {
  const database = createDatabase(devices.openDatabase, listMigrations(devices.clock.utcOffsetMs));
  return {
    database,
    saves: createSaveService(devices, stores, database),
    /** Exports, saves to Health and wipes take turns here, so that none meets half a run. */
    withWholeRuns: createQueue(),
  };
}
