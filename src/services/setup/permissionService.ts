import { shallow } from 'zustand/vanilla/shallow';
import { t } from '../../i18n';
import type { Stores } from '../../stores/createStores';
import type { Devices } from '../../types/devices';
import type { PermissionStatus, SettingsPage } from '../../types/permissions';
import { attempt } from '../attempt';

export interface PermissionService {
  /** Resolves to the last known status if the phone does not answer. */
  refresh: () => Promise<PermissionStatus | null>;
  request: () => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
}

export function createPermissionService(
  { permissions, toasts }: Devices,
  stores: Stores,
): PermissionService {
  function read(): Promise<boolean> {
    return attempt('read the permissions', async () => {
      const status = await permissions.read();
      const hasChanged = !shallow(status, stores.permissions.getState().status);
      if (hasChanged) stores.permissions.setState({ status });
    });
  }

  return {
    async refresh() {
      await read();
      return stores.permissions.getState().status;
    },
    async request() {
      const wasAsked = await attempt('ask for permissions', permissions.request);
      if (!wasAsked) toasts.show('error', t('permissions.askFailed'));
      if (!(await read())) toasts.show('error', t('permissions.readFailed'));
    },
    async openSettings(page) {
      const hasOpened = await attempt('open settings', () => permissions.openSettings(page));
      if (!hasOpened) toasts.show('error', t('permissions.settingsFailed'));
    },
  };
}
