import type { Devices } from '../types/devices';
import { createForegroundStore } from './foregroundStore';
import { createFormatStore } from './formatStore';
import { createHistoryStore } from './historyStore';
import { createLaunchStore } from './launchStore';
import { createPermissionStore } from './permissionStore';
import { createPhoneStore } from './phoneStore';
import { createRaceStore } from './raceStore';
import { createSaveStore } from './saveStore';
import { createSettingsStore } from './settingsStore';
import { createTrackingStore } from './trackingStore';
import { createTransferStore } from './transferStore';

export type Stores = ReturnType<typeof createStores>;

/** One snapshot per subject. Services write them, and only screens subscribe to them. */
export function createStores({ lifecycle, phoneInfo }: Devices) {
  return {
    launch: createLaunchStore(),
    foreground: createForegroundStore(lifecycle.isInForeground()),
    race: createRaceStore(),
    tracking: createTrackingStore(),
    permissions: createPermissionStore(),
    phone: createPhoneStore(),
    saves: createSaveStore(),
    history: createHistoryStore(),
    transfers: createTransferStore(),
    format: createFormatStore(),
    settings: createSettingsStore(phoneInfo),
  };
}
