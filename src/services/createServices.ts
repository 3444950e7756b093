import { createDatabase } from '../db/database';
import { createStores } from '../stores/createStores';
import type { Devices } from '../types/devices';
import { createAnalyticsService } from './analytics/analyticsService';
import { createBackupBellService } from './cues/backupBellService';
import { followRace } from './companions/companionService';
import { createHealthService } from './runs/healthService';
import { createCueService } from './cues/cueService';
import { createEraseService } from './storage/eraseService';
import { createExportService } from './runs/exportService';
import { createFormatService } from './setup/formatService';
import { createHistoryService } from './runs/historyService';
import { createLaunchService } from './launchService';
import { watchForLostLocation } from './race/lostLocationService';
import { createPermissionService } from './setup/permissionService';
import { createRaceService } from './race/raceService';
import { createSaveService } from './storage/saveService';
import { createSettingsService, freshSettings } from './setup/settingsService';
import { createTrackingService } from './race/trackingService';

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
  const backups = createBackupBellService(devices, stores);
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
