import { NewerDatabaseError } from '../db/database';
import { loadDefaultFormat } from '../db/formats';
import { loadLiveRace } from '../db/liveRace';
import { loadRuns } from '../db/races';
import { loadSettings } from '../db/settings';
import type { Stores } from '../stores/createStores';
import type { Devices } from '../types/devices';
import type { Fix } from '../types/race';
import type { AnalyticsService } from './analytics/analyticsService';
import type { RaceService } from './race/raceService';
import type { PermissionService } from './setup/permissionService';
import type { SettingsService } from './setup/settingsService';
import type { Storage } from './storage/saveService';

/** Android holds back the fixes that started a process for a second. */
const WAIT_FOR_FIXES_MS = 3000;

export interface LaunchService {
  /** In the background this first waits for the fixes that woke the app: one may prove a finish. */
  begin: () => void;
  /** Fills the stores from the database and resumes any race. After a failure it tries again. */
  restore: () => Promise<void>;
  /** For fixes that arrive before the launch is ready, as when they started the process. */
  restoreWith: (fixes: Fix[]) => Promise<void>;
}

interface Helpers {
  storage: Storage;
  settings: SettingsService;
  race: RaceService;
  permissions: PermissionService;
  analytics: AnalyticsService;
}

export function createLaunchService(
  { clock }: Devices,
  stores: Stores,
  { storage: { database }, settings, race, permissions, analytics }: Helpers,
): LaunchService {
  let earlyFixes: Fix[] = [];
  let launching: Promise<void> | null = null;

  async function launch(): Promise<void> {
    const stored = await database.run(async (sql) => ({
      settings: await loadSettings(sql),
      defaultFormat: await loadDefaultFormat(sql),
      runs: await loadRuns(sql),
      live: await loadLiveRace(sql),
    }));

    settings.restore(stored.settings);
    stores.format.setState({ defaultFormat: stored.defaultFormat });
    stores.history.setState({ runs: stored.runs });
    race.restore(stored.live, earlyFixes);
    earlyFixes = [];
    stores.launch.setState({ status: 'ready' });

    void permissions.refresh();
    analytics.sendQueued();
  }

  /** Notifications and tracking are left alone: a race may be under way. */
  function fail(error: unknown): void {
    console.warn('Could not open the database', error);
    launching = null;
    const isNewer = error instanceof NewerDatabaseError;
    stores.launch.setState({ status: isNewer ? 'newerDatabase' : 'unreadableDatabase' });
  }

  function restore(): Promise<void> {
    launching ??= launch().catch(fail);
    return launching;
  }

  return {
    begin() {
      if (stores.foreground.getState().inForeground) void restore();
      else clock.wakeAt(clock.now() + WAIT_FOR_FIXES_MS, () => void restore());
    },
    restore,
    restoreWith(fixes) {
      earlyFixes.push(...fixes);
      return restore();
    },
  };
}
