import type { Database, Job } from '../../db/database';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import type { StorageFailure } from '../../stores/saveStore';
import type { Devices } from '../../types/devices';
import { createQueue } from '../../utils/queue';
import { createAlarm } from '../alarm';
import { attempt } from '../attempt';
import { failureOf } from './storageFailure';

const RETRY_AFTER_MS = 5000;
const OVERDUE_AFTER_MS = 25_000;

type Write = () => Promise<void>;

interface Change {
  raceId?: string;
  write: Write;
}

/** Writes changes in order, and keeps those that fail until a retry saves them. */
export interface SaveService {
  /** Resolves to whether everything so far is saved. Never rejects. */
  save: (job: Job<void>) => Promise<boolean>;
  /** For a race's recorder, which makes its own transactions. */
  saveRace: (raceId: string, write: Write) => void;
  /** Resolves to what keeps this race's own changes from being saved, if anything does. */
  flushRace: (raceId: string) => Promise<StorageFailure | null>;
  /** Resolves once every write so far has landed or failed. */
  whenIdle: () => Promise<void>;
  /** For work that makes the changes so far moot. If it fails, it rejects and they stay. */
  supersede: (work: Write) => Promise<void>;
}

export function createSaveService(
  { clock, files, toasts }: Devices,
  stores: Stores,
  database: Database,
): SaveService {
  const unsaved = new Set<Change>();
  const retry = createAlarm(clock, () => void flush());
  const overdue = createAlarm(clock, () => report('other'));
  const inOrder = createQueue();
  const unsavedRaceIds = () => [...unsaved].flatMap(({ raceId }) => raceId ?? []);

  async function writeInOrder(changes: Change[]): Promise<void> {
    for (const change of changes) {
      if (unsaved.has(change)) await change.write();
      unsaved.delete(change);
    }
  }

  function report(failure: StorageFailure | null): void {
    const hadFailed = stores.saves.getState().failure !== null;
    if (failure || hadFailed) stores.saves.setState({ failure, unsavedRaceIds: unsavedRaceIds() });
    if (failure && !hadFailed)
      void attempt('show a toast', () => toasts.show('error', t('common.saveFailed')));
  }

  function flush(): Promise<StorageFailure | null> {
    const changes = [...unsaved];
    return inOrder(async () => {
      overdue.setFor(clock.now() + OVERDUE_AFTER_MS);
      const failure = await failureOf(files, 'save', () => writeInOrder(changes));
      overdue.clear();
      if (failure) retry.setFor(clock.now() + RETRY_AFTER_MS);
      report(failure);
      return failure;
    });
  }

  return {
    async save(job) {
      unsaved.add({ write: () => database.write(job) });
      return (await flush()) === null;
    },
    saveRace(raceId, write) {
      unsaved.add({ raceId, write });
      void flush();
    },
    async flushRace(raceId) {
      if (!unsavedRaceIds().includes(raceId)) return null;
      const failure = await flush();
      return unsavedRaceIds().includes(raceId) ? failure : null;
    },
    whenIdle: () => inOrder(async () => {}),
    supersede(work) {
      const moot = [...unsaved];
      return inOrder(async () => {
        await work();
        for (const change of moot) unsaved.delete(change);
      });
    },
  };
}
