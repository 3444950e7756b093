import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import { freshSettings } from '../../stores/settingsStore';
import type { Devices } from '../../types/devices';
import { attempt } from '../attempt';
import type { RaceService } from '../race/raceService';
import type { SettingsService } from '../setup/settingsService';
import type { Storage } from './storage';

export interface EraseService {
  /** Leaves the app as a fresh install, with a new installId. Does nothing during a race. */
  deleteAllData: () => Promise<void>;
}

interface Helpers {
  storage: Storage;
  race: RaceService;
  settings: SettingsService;
}

export function createEraseService(
  { databaseFiles, files, phoneInfo, toasts }: Devices,
  stores: Stores,
  { storage: { database, saves }, race, settings }: Helpers,
): EraseService {
  /** Returns a way to undo it. */
  function emptyStores(): () => void {
    const history = stores.history.getState();
    const format = stores.format.getState();
    const oldSettings = stores.settings.getState();
    stores.history.setState({ runs: [] });
    stores.format.setState({ defaultFormat: null });
    stores.settings.setState(freshSettings(phoneInfo));
    return () => {
      stores.history.setState(history);
      stores.format.setState(format);
      stores.settings.setState(oldSettings);
    };
  }

  async function deleteFiles(): Promise<void> {
    files.deleteAll();
    await database.whileClosed(databaseFiles.deleteAll);
  }

  async function deleteAllData(): Promise<void> {
    if (raceUnderWay(stores)) return;
    race.close();
    // The stores go first, so that whatever the runner does next belongs to the new database.
    const refillStores = emptyStores();
    if (await attempt('delete all data', () => saves.supersede(deleteFiles))) {
      await settings.save();
      toasts.show('success', t('settings.deleted'));
    } else {
      refillStores();
      toasts.show('error', t('settings.deleteFailed'));
    }
  }

  return { deleteAllData };
}
