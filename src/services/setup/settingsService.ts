import { saveSettings } from '../../db/settings';
import type { Stores } from '../../stores/createStores';
import type { Settings } from '../../types/settings';
import type { SaveService } from '../storage/saveService';

export interface SettingsService {
  /** Saves them as they stand. */
  save: () => Promise<boolean>;
  change: (changes: Partial<Settings>) => void;
}

export function createSettingsService(
  stores: Stores,
  saves: SaveService,
  onChanged: (changes: Partial<Settings>) => void,
): SettingsService {
  function save(): Promise<boolean> {
    const settings = stores.settings.getState();
    return saves.save((sql) => saveSettings(sql, settings));
  }

  return {
    save,
    change(changes) {
      stores.settings.setState(changes);
      void save();
      onChanged(changes);
    },
  };
}
