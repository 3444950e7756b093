import { createDatabase } from '../db/database';
import { createStores } from '../stores/createStores';
import type { Devices } from '../types/devices';
import { createAnalyticsService } from './analyticsService';
import { createBackupService } from './backupService';
import { followRace } from './companions/followRace';
import { createHealthService } from './companions/healthService';
import { createCueService } from './cueService';
import { createEraseService } from './eraseService';
import { createExportService } from './exportService';
import { createFormatService } from './formatService';
import { createHistoryService } from './historyService';
import { createLaunchService } from './launchService';
import { watchForLostLocation } from './locationWatch';
import { createPermissionService } from './permissionService';
import { createRaceService } from './raceService';
import { createSaveService } from './saveService';
import { createSettingsService, freshSettings } from './settingsService';
import { createTrackingService } from './trackingService';

export type Services = ReturnType<typeof createServices>;

/** Builds and launches the whole app but its screens. A race needs nothing more. */
export function createServices(devices: Devices) {
  const { clock, dialogs, lifecycle, location, phoneInfo, toasts } = devices;
  const stores = createStores(freshSettings(phoneInfo), lifecycle.isInForeground());
  const database = createDatabase(devices.openDatabase);

  const saves = createSaveService(devices, stores, database);
  const settings = createSettingsService(stores, saves);
  const formats = createFormatService(devices, stores, saves);
  const permissions = createPermissionService(devices, stores);
  const cues = createCueService(devices, stores);
  const tracking = createTrackingService(devices, stores);
  const backups = createBackupService(devices, stores);
  const race = createRaceService(devices, stores, { saves, cues, backups, permissions });
  const launch = createLaunchService(devices, stores, {
    database,
    permissions,
    race,
    settings,
    tracking,
  });
  watchForLostLocation(devices, stores, { permissions, cues });
  followRace(devices, stores);

  const storage = { database, saves };
  const history = createHistoryService(devices, stores, storage);
  const analytics = createAnalyticsService(devices, stores, storage);
  const exporter = createExportService(devices, storage, analytics);
  const health = createHealthService(devices, stores, storage);
  const eraser = createEraseService(devices, stores, storage);

  function returnToForeground(): void {
    void permissions.refresh();
    if (stores.app.getState().launch !== 'ready') return void launch.restore();
    void race.catchUp();
    tracking.matchRace();
    backups.bookAgain();
  }

  location.listen({
    onFixes(fixes) {
      tracking.noteFixes();
      return launch.deliver(fixes);
    },
    onError: () => void permissions.refresh(),
  });
  lifecycle.onForegroundChange((inForeground) => {
    stores.app.setState({ inForeground });
    if (inForeground) returnToForeground();
  });
  launch.begin();

  return {
    stores,
    launch,
    race,
    cues,
    formats,
    settings,
    permissions,
    history,
    exporter,
    health,
    eraser,
    clock,
    toasts,
    dialogs,
    phoneInfo,
    StreetMap: devices.StreetMap,
    hideSplash: lifecycle.hideSplash,
  };
}
