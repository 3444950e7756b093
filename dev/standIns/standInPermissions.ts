import type { Permissions } from '../../src/types/devices';
import type { PermissionStatus, SettingsPage } from '../../src/types/permissions';

export const ALL_GRANTED: PermissionStatus = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  exactAlarms: null,
  unrestrictedBattery: null,
};

/** A runner who says yes to each question that has not been asked yet. */
export function createStandInPermissions(
  answers: { get: () => PermissionStatus; set: (status: PermissionStatus) => void },
  onOpenSettings: (page: SettingsPage) => void,
): Permissions {
  return {
    read: async () => ({ ...answers.get() }),
    async request() {
      const status = { ...answers.get() };
      for (const name of ['location', 'backgroundLocation', 'notifications'] as const) {
        if (status[name] === 'unasked') status[name] = 'granted';
      }
      answers.set(status);
    },
    openSettings: async (page) => onOpenSettings(page),
  };
}
