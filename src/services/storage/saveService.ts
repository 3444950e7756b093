import type { Database, Job } from '../../db/database';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import { createQueue } from '../../utils/queue';
import { createAlarm } from '../alarm';
import { attempt } from '../attempt';

const RETRY_AFTER_MS = 5000;

type Write = () => Promise<void>;

/** Writes changes in order, and keeps those that fail until a retry saves them. */
export interface SaveService {
  /** Resolves to whether everything so far is saved. Never rejects. */
  save: (job: Job<void>) => Promise<boolean>;
  /** The same, for a caller that makes its own transactions. */
  keepTrying: (write: Write) => Promise<boolean>;
  /** Resolves once every write so far has landed or failed. */
  whenIdle: () => Promise<void>;
  flush: () => Promise<boolean>;
  /** Writes a job that makes the unsaved changes moot. If it fails, it rejects and they stay. */
  supersede: (job: Job<void>) => Promise<void>;
}

export interface Storage {
  database: Database;
  saves: SaveService;
}

export function createSaveService(
  { clock, toasts }: Devices,
  stores: Stores,
  database: Database,
): SaveService {
  const unsaved: Write[] = [];
  const retry = createAlarm(clock, () => void flush());
  const inOrder = createQueue();

  async function writeUnsaved(): Promise<void> {
    for (let write = unsaved[0]; write; write = unsaved[0]) {
      await write();
      unsaved.shift();
    }
  }

  function report(isSaved: boolean): boolean {
    const hadFailed = stores.saves.getState().hasUnsavedChanges;
    if (!isSaved) retry.setFor(clock.now() + RETRY_AFTER_MS);
    if (isSaved && hadFailed) stores.saves.setState({ hasUnsavedChanges: false });
    if (!isSaved && !hadFailed) {
      stores.saves.setState({ hasUnsavedChanges: true });
      void attempt('show a toast', () => toasts.show('error', t('common.saveFailed')));
    }
    return isSaved;
  }

  function flush(): Promise<boolean> {
    return inOrder(() => attempt('save', writeUnsaved).then(report));
  }

  function keepTrying(write: Write): Promise<boolean> {
    unsaved.push(write);
    return flush();
  }

  return {
    save: (job) => keepTrying(() => database.write(job)),
    keepTrying,
    whenIdle: () => inOrder(async () => {}),
    flush,
    supersede: (job) =>
      inOrder(async () => {
        await database.write(job);
        unsaved.length = 0;
        report(true);
      }),
  };
}
