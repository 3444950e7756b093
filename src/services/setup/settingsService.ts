import { saveSettings } from '../../db/settings';
import type { Stores } from '../../stores/createStores';
import type { PhoneInfo } from '../../types/devices';
import type { Settings } from '../../types/settings';
import type { SaveService } from '../storage/saveService';

export interface SettingsService {
  change: (changes: Partial<Settings>) => void;
}

export function freshSettings(phoneInfo: PhoneInfo): Settings {
  return {
    unit: phoneInfo.regionUnit(),
    voice: true,
    haptics: true,
    volume: 1,
    analytics: false,
    installId: phoneInfo.newId(),
  };
}

export function createSettingsService(stores: Stores, saves: SaveService): SettingsService {
  return {
    change(changes) {
      const settings = { ...stores.settings.getState(), ...changes };
      void saves.save((sql) => saveSettings(sql, settings));
      stores.settings.setState(settings);
    },
  };
}
