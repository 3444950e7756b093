import { createDatabase } from '../db/database';
import { createStores } from '../stores/createStores';
import type { Devices } from '../types/devices';
import { createBackupService } from './backupService';
import { createCueService } from './cueService';
import { createFormatService } from './formatService';
import { logEndedRaces } from './historyService';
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
  const launch = createLaunchService(devices, stores, { database, race, settings, tracking });
  watchForLostLocation(devices, stores, { permissions, cues });
  logEndedRaces(stores);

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
  void launch.restore().then(permissions.refresh);

  return {
    stores,
    launch,
    race,
    cues,
    formats,
    settings,
    permissions,
    clock,
    toasts,
    dialogs,
    phoneInfo,
    hideSplash: lifecycle.hideSplash,
  };
}
