import { NewerDatabaseError } from '../db/database';
import { loadDefaultFormat } from '../db/formats';
import { loadLiveRace } from '../db/liveRace';
import { loadRuns } from '../db/races';
import { loadSettings } from '../db/settings';
import type { Stores } from '../stores/createStores';
import type { LaunchFailure } from '../stores/launchStore';
import type { Devices } from '../types/devices';
import type { Fix } from '../types/race';
import type { Files } from '../types/sharing';
import { hasPassed } from '../utils/time';
import type { AnalyticsService } from './analytics/analyticsService';
import type { RaceService } from './race/raceService';
import type { TrackingService } from './race/trackingService';
import type { DeleteService } from './runs/deleteService';
import type { PermissionService } from './setup/permissionService';
import type { SettingsService } from './setup/settingsService';
import type { Storage } from './storage/storage';
import { causeOf } from './storage/storageFailure';

/** Android holds back the fixes that started a process for a second. */
const WAIT_FOR_FIXES_MS = 3000;
const RETRY_AFTER_MS = 30_000;

export interface LaunchService {
  /** In the background this first waits for the fixes that woke the app: one may prove a finish. */
  begin: () => void;
  /** Fills the stores from the database and resumes any race. After a failure it tries again. */
  restore: () => Promise<void>;
  /** For fixes that arrive before the launch is ready, as when they started the process. */
  restoreWith: (fixes: Fix[]) => Promise<void>;
  /** Sets a database that cannot be opened aside, and launches on an empty one. */
  startAfresh: () => Promise<void>;
}

interface Helpers {
  storage: Storage;
  settings: SettingsService;
  race: RaceService;
  tracking: TrackingService;
  permissions: PermissionService;
  deleter: DeleteService;
  analytics: AnalyticsService;
}

export function createLaunchService(
  { clock, databaseFiles, files }: Devices,
  stores: Stores,
  { storage: { database }, settings, race, tracking, permissions, deleter, analytics }: Helpers,
): LaunchService {
  let earlyFixes: Fix[] = [];
  let launching: Promise<void> | null = null;
  let failedAt = -Infinity;

  async function launch(): Promise<void> {
    const stored = await database.run(async (sql) => ({
      settings: await loadSettings(sql),
      defaultFormat: await loadDefaultFormat(sql),
      runs: await loadRuns(sql),
      live: await loadLiveRace(sql),
    }));

    // A first launch saves the defaults, so that their installId stays.
    if (stored.settings) stores.settings.setState(stored.settings);
    else void settings.save();
    stores.format.setState({ defaultFormat: stored.defaultFormat });
    stores.history.setState({ runs: stored.runs });
    race.restore(stored.live, earlyFixes);
    earlyFixes = [];
    stores.launch.setState({ status: 'ready' });

    void permissions.refresh();
    void deleter.finishWiping();
    analytics.sendQueued();
  }

  function fail(error: unknown): void {
    console.warn('Could not open the database', error);
    launching = null;
    failedAt = clock.now();
    const status = launchFailureOf(error, files);
    // After any other failure, a race that is under way may yet resume.
    if (status === 'damagedDatabase') tracking.stop();
    stores.launch.setState({ status });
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
    async restoreWith(fixes) {
      earlyFixes.push(...fixes);
      if (hasPassed(RETRY_AFTER_MS, failedAt, clock.now())) await restore();
    },
    async startAfresh() {
      // A retry may have opened the database while the runner was being asked.
      await launching;
      if (stores.launch.getState().status === 'ready') return;
      await database.whileClosed(databaseFiles.setAside).then(restore, fail);
    },
  };
}

function launchFailureOf(error: unknown, files: Files): LaunchFailure {
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  if (/malformed|not a database/i.test(String(error))) return 'damagedDatabase';
  return causeOf(error, files) === 'fullStorage' ? 'fullStorage' : 'unreadableDatabase';
}
