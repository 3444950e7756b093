import { NewerDatabaseError, type Database } from '../db/database';
import { loadDefaultFormat } from '../db/formats';
import { loadLiveRace } from '../db/liveRace';
import { loadRuns } from '../db/races';
import { loadSettings } from '../db/settings';
import type { Stores } from '../stores/createStores';
import { raceUnderWay } from '../stores/raceStore';
import type { Devices, SqlConnection } from '../types/devices';
import type { Fix } from '../types/race';
import { attempt } from './attempt';
import type { PermissionService } from './setup/permissionService';
import type { RaceService } from './race/raceService';
import type { SettingsService } from './setup/settingsService';
import type { TrackingService } from './race/trackingService';

/** Android holds back the fixes that started a process for a second. */
const WAIT_FOR_FIXES_MS = 3000;

export interface LaunchService {
  /** In the background this first waits for the fixes that woke the app: one may prove a finish. */
  begin: () => void;
  /** Fills the stores from the database and resumes any race. After a failure it tries again. */
  restore: () => Promise<void>;
  /** Gives fixes to the race, also in a process that the system started only to deliver them. */
  deliver: (fixes: Fix[]) => Promise<void>;
}

interface Helpers {
  database: Database;
  permissions: PermissionService;
  race: RaceService;
  settings: SettingsService;
  tracking: TrackingService;
}

export function createLaunchService(
  { clock, notifications }: Devices,
  stores: Stores,
  { database, permissions, race, settings, tracking }: Helpers,
): LaunchService {
  const earlyFixes: Fix[] = [];
  let restoring: Promise<void> | null = null;

  async function open(stored: Awaited<ReturnType<typeof loadAll>>): Promise<void> {
    if (stored.settings) stores.settings.setState(stored.settings);
    else settings.change(stores.settings.getState());
    stores.format.setState({ defaultFormat: stored.defaultFormat });
    stores.history.setState({ runs: stored.runs });

    const fixes = earlyFixes.splice(0);
    const resuming = stored.live && race.resume(stored.live, fixes);
    if (!raceUnderWay(stores)) {
      tracking.matchRace();
      void attempt('clear old notifications', notifications.cancelAll);
    }
    stores.app.setState({ launch: 'ready' });
    void permissions.refresh();
    await resuming;
  }

  /** Notifications and tracking are left alone: a race may be under way. */
  function fail(error: unknown): void {
    console.warn('Could not open the database', error);
    restoring = null;
    const isNewer = error instanceof NewerDatabaseError;
    stores.app.setState({ launch: isNewer ? 'newerDatabase' : 'unreadableDatabase' });
  }

  function restore(): Promise<void> {
    restoring ??= database.run(loadAll).then(open, fail);
    return restoring;
  }

  return {
    begin() {
      if (stores.app.getState().inForeground) void restore();
      else clock.wakeAt(clock.now() + WAIT_FOR_FIXES_MS, () => void restore());
    },
    restore,
    deliver(fixes) {
      if (stores.app.getState().launch === 'ready') return race.catchUp(fixes);
      earlyFixes.push(...fixes);
      return restore();
    },
  };
}

async function loadAll(sql: SqlConnection) {
  return {
    settings: await loadSettings(sql),
    defaultFormat: await loadDefaultFormat(sql),
    live: await loadLiveRace(sql),
    runs: await loadRuns(sql),
  };
}
