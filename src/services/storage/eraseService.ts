import { deleteAllRecords, scrubFiles } from '../../db/erase';
import { saveSettings } from '../../db/settings';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import { raceUnderWay } from '../../stores/raceStore';
import { freshSettings } from '../../stores/settingsStore';
import type { Devices } from '../../types/devices';
import { attempt } from '../attempt';
import type { Storage } from './saveService';

export interface EraseService {
  /** Leaves the app as a fresh install, with a new installId. Does nothing during a race. */
  deleteAllData: () => Promise<void>;
}

export function createEraseService(
  { files, phoneInfo, toasts }: Devices,
  stores: Stores,
  { database, saves }: Storage,
): EraseService {
  async function erase(): Promise<void> {
    const settings = freshSettings(phoneInfo);
    files.deleteAll();
    await saves.supersede(async (sql) => {
      await deleteAllRecords(sql);
      await saveSettings(sql, settings);
    });
    stores.history.setState({ runs: [] });
    stores.format.setState({ defaultFormat: null });
    stores.settings.setState(settings);
    await database.run(scrubFiles);
  }

  return {
    async deleteAllData() {
      if (raceUnderWay(stores)) return;
      if (await attempt('delete all data', erase)) toasts.show('success', t('settings.deleted'));
      else toasts.show('error', t('settings.deleteFailed'));
    },
  };
}
