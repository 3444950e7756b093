import { saveFormat } from '../../db/formats';
import type { FormatValues } from '../../race/formatDraft';
import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import type { SaveService } from '../storage/saveService';

export interface FormatService {
  /** The format is the default at once. Resolves to whether it is on disk too. */
  saveAsDefault: (values: FormatValues) => Promise<boolean>;
}

export function createFormatService(
  { phoneInfo }: Devices,
  stores: Stores,
  saves: SaveService,
): FormatService {
  return {
    saveAsDefault(values) {
      const id = stores.format.getState().defaultFormat?.id ?? phoneInfo.newId();
      const defaultFormat = { ...values, id, isDefault: true };
      stores.format.setState({ defaultFormat });
      return saves.save((sql) => saveFormat(sql, defaultFormat));
    },
  };
}
