import { saveSettings } from '../../db/settings';
import type { Stores } from '../../stores/createStores';
import type { Settings } from '../../types/settings';
import type { SaveService } from '../storage/saveService';

export interface SettingsService {
  /** With nothing stored, this is a first launch: it saves the defaults, to keep their installId. */
  restore: (stored: Settings | null) => void;
  change: (changes: Partial<Settings>) => void;
}

export function createSettingsService(
  stores: Stores,
  saves: SaveService,
  onChanged: (changes: Partial<Settings>) => void,
): SettingsService {
  function save(): void {
    const settings = stores.settings.getState();
    void saves.save((sql) => saveSettings(sql, settings));
  }

  return {
    restore(stored) {
      if (stored) stores.settings.setState(stored);
      else save();
    },
    change(changes) {
      stores.settings.setState(changes);
      save();
      onChanged(changes);
    },
  };
}
