import { createStores } from '../stores/createStores';
import type { Devices } from '../types/devices';
import type { Fix } from '../types/race';
import type { Settings } from '../types/settings';
import { createAnalyticsService } from './analytics/analyticsService';
import { createCompanionService } from './companions/companionService';
import { createAlertNoticeService } from './cues/alertNoticeService';
import { createBackupBellService } from './cues/backupBellService';
import { createCueService } from './cues/cueService';
import { createNoticeService } from './cues/noticeService';
import { createPhoneStateService } from './cues/phoneStateService';
import { createLaunchService } from './launchService';
import { createLostLocationService } from './race/lostLocationService';
import { createRaceService } from './race/raceService';
import { createTrackingService } from './race/trackingService';
import { createRaceEvents } from './raceEvents';
import { createDeleteService } from './runs/deleteService';
import { createExportService } from './runs/exportService';
import { createHealthService } from './runs/healthService';
import { createHistoryService } from './runs/historyService';
import { createFormatService } from './setup/formatService';
import { createPermissionService } from './setup/permissionService';
import { createSettingsService } from './setup/settingsService';
import { createEraseService } from './storage/eraseService';
import { createStorage } from './storage/storage';

export type Services = ReturnType<typeof createServices>;

/** Builds and launches the whole app but its screens. A race needs nothing more. */
export function createServices(devices: Devices) {
  const { clock, dialogs, lifecycle, location, phoneInfo, toasts } = devices;
  const stores = createStores(devices);
  const isReady = () => stores.launch.getState().status === 'ready';

  const storage = createStorage(devices, stores);
  const { saves } = storage;
  const settings = createSettingsService(stores, saves, onSettingsChanged);
  const formats = createFormatService(devices, stores, saves);
  const permissions = createPermissionService(devices, stores);
  const analytics = createAnalyticsService(devices, stores, storage);
  const history = createHistoryService(stores, storage);
  const exporter = createExportService(devices, stores, storage, analytics);
  const health = createHealthService(devices, stores, storage);
  const deleter = createDeleteService(devices, stores, storage);

  const notices = createNoticeService(devices);
  const companions = createCompanionService(devices, stores, notices);
  const phoneState = createPhoneStateService(devices, stores);
  const tracking = createTrackingService(devices, stores, onTrackingChanged);
  const backupBells = createBackupBellService(devices, stores);
  const alertNotices = createAlertNoticeService(devices, stores, notices);
  const cues = createCueService(devices, stores, { backupBells, alertNotices, phoneState });
  const lostLocation = createLostLocationService(devices, stores, { permissions, cues, notices });
  const events = createRaceEvents({
    tracking,
    lostLocation,
    cues,
    backupBells,
    alertNotices,
    phoneState,
    companions,
    history,
    analytics,
  });
  const race = createRaceService(devices, stores, { storage, permissions, events });
  const eraser = createEraseService(devices, stores, { storage, race, settings });
  const launch = createLaunchService(devices, stores, {
    storage,
    settings,
    race,
    tracking,
    permissions,
    deleter,
    analytics,
  });

  async function onFixes(fixes: Fix[]): Promise<void> {
    if (isReady()) {
      tracking.noteFixes();
      race.catchUp(fixes);
    } else {
      await launch.restoreWith(fixes);
    }
    await saves.whenIdle();
  }

  function onForegroundChanged(inForeground: boolean): void {
    stores.foreground.setState({ inForeground });
    if (inForeground && isReady()) onReturnedToForeground();
    else if (inForeground) void launch.restore();
    if (isReady()) companions.update();
  }

  function onReturnedToForeground(): void {
    race.catchUp();
    tracking.restart();
    backupBells.bookAgain();
    backupBells.dismissRung();
    void lostLocation.check();
  }

  function onTrackingChanged(): void {
    backupBells.update();
    backupBells.dismissRung();
    void lostLocation.check();
  }

  function onSettingsChanged(changes: Partial<Settings>): void {
    if (changes.analytics === false) analytics.dropQueued();
    companions.update();
  }

  location.listen({ onFixes, onError: () => void lostLocation.check() });
  lifecycle.onForegroundChange(onForegroundChanged);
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
    deleter,
    eraser,
    clock,
    toasts,
    dialogs,
    phoneInfo,
    StreetMap: devices.StreetMap,
    hideSplash: lifecycle.hideSplash,
  };
}
