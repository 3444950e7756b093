import { NativeModules } from 'react-native';

/**
 * Stands in for notifee's native half, so that its real JavaScript validates every call. As on
 * Android, a call resolves before its write reaches the store, and a delete is the slower write.
 * Import this before the adapter.
 */
export const store = new Map();

const roundTrip = () => new Promise(setImmediate);

async function afterRoundTrips(count, write) {
  for (let trip = 0; trip < count; trip++) await roundTrip();
  write();
}

export const storedIdsOnceSettled = () =>
  new Promise((resolve) => afterRoundTrips(10, () => resolve([...store.keys()])));

async function cancelTriggers(ids) {
  afterRoundTrips(4, () => ids.forEach((id) => store.delete(id)));
}

export const native = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  deleteChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    afterRoundTrips(2, () => store.set(notification.id, { notification, trigger }));
  }),
  getTriggerNotificationIds: jest.fn(() => roundTrip().then(() => [...store.keys()])),
  cancelTriggerNotificationsWithIds: jest.fn(cancelTriggers),
  cancelAllNotificationsWithIds: jest.fn(cancelTriggers),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  isBatteryOptimizationEnabled: jest.fn(),
  openNotificationSettings: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  openBatteryOptimizationSettings: jest.fn(),
};

NativeModules.NotifeeApiModule = native;
