import { Platform } from 'react-native';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };
const UNASKED = { status: 'undetermined', granted: false };
const DENIED = { status: 'denied', granted: false };
const PRECISE = Platform.select({
  ios: { ...GRANTED, ios: { accuracy: 'full' } },
  android: { ...GRANTED, android: { accuracy: 'fine' } },
});
const APPROXIMATE = Platform.select({
  ios: { ...GRANTED, ios: { accuracy: 'reduced' } },
  android: { ...GRANTED, android: { accuracy: 'coarse' } },
});

// The values of notifee's native settings.
const ON = 1;
const OFF = 0;
const NOT_DETERMINED = -1;

/** A fresh launch on a phone that allows a race, but for the given settings. */
function launch({
  locationIsOn = true,
  location = PRECISE,
  backgroundLocation = UNASKED,
  notifications = ON,
  notificationSound = ON,
  exactAlarms = ON,
  batteryIsOptimised = false,
  androidVersion = 36,
} = {}) {
  jest.resetModules();
  const freshPlatform = jest.requireActual('react-native').Platform;
  jest.spyOn(freshPlatform, 'Version', 'get').mockReturnValue(androidVersion);

  const Location = jest.requireMock('expo-location');
  Location.hasServicesEnabledAsync.mockResolvedValue(locationIsOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue(location);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(backgroundLocation);

  const settings = {
    authorizationStatus: notifications,
    ios: { sound: notificationSound },
    android: { alarm: exactAlarms },
  };
  const { native: notifee } = jest.requireActual('./fakeNotifeeModule');
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(batteryIsOptimised);

  const { permissions } = jest.requireActual('../permissions');
  return { permissions, Location, notifee, Linking: jest.requireMock('expo-linking') };
}

const read = (settings) => launch(settings).permissions.read();

describe('reading', () => {
  test.each([
    ['granted', { location: PRECISE }],
    ['approximate', { location: APPROXIMATE }],
    ['unasked', { location: UNASKED }],
    ['denied', { location: DENIED }],
    ['switchedOff', { location: PRECISE, locationIsOn: false }],
    ['switchedOff', { location: DENIED, locationIsOn: false }],
  ])('location is %s given %j', async (location, settings) => {
    expect(await read(settings)).toMatchObject({ location });
  });

  test('While-Using is enough for location to be granted', async () => {
    expect(await read({ backgroundLocation: DENIED })).toMatchObject({
      location: 'granted',
      backgroundLocation: 'denied',
    });
  });

  test('allowed notifications are granted', async () => {
    expect(await read()).toMatchObject({ notifications: 'granted' });
  });

  test('notifications are unasked on a fresh install', async () => {
    const notifications = Platform.select({ ios: NOT_DETERMINED, android: OFF });

    expect(await read({ notifications })).toMatchObject({ notifications: 'unasked' });
  });

  test('notifications that the runner has just refused are denied', async () => {
    const { permissions } = launch({ notifications: OFF });

    await permissions.request();

    expect(await permissions.read()).toMatchObject({ notifications: 'denied' });
  });

  if (Platform.OS === 'ios') {
    test('notifications with their sound off are denied', async () => {
      expect(await read({ notificationSound: OFF })).toMatchObject({ notifications: 'denied' });
    });

    test("iOS has neither of Android's settings", async () => {
      expect(await read()).toMatchObject({ exactAlarms: null, unrestrictedBattery: null });
    });
  } else {
    test('on Android 12, which never asks, notifications that are off are denied', async () => {
      const status = await read({ notifications: OFF, androidVersion: 32 });

      expect(status.notifications).toBe('denied');
    });

    test.each([
      ['granted', ON],
      ['denied', OFF],
    ])('exact alarms can be %s', async (grant, exactAlarms) => {
      expect(await read({ exactAlarms })).toMatchObject({ exactAlarms: grant });
    });

    test.each([
      ['granted', false],
      ['denied', true],
    ])('an unrestricted battery can be %s', async (grant, batteryIsOptimised) => {
      expect(await read({ batteryIsOptimised })).toMatchObject({ unrestrictedBattery: grant });
    });
  }
});

describe('asking', () => {
  test('background location comes after all that a race needs', async () => {
    const { permissions, Location, notifee } = launch();
    const asked = [];
    const ask = (question) => async () => asked.push(question);
    Location.requestForegroundPermissionsAsync.mockImplementation(ask('location'));
    Location.requestBackgroundPermissionsAsync.mockImplementation(ask('background'));
    notifee.requestPermission.mockImplementation(ask('notifications'));

    await permissions.request();

    expect(asked).toEqual(['location', 'notifications', 'background']);
  });

  test.each([
    ['location is denied', { location: DENIED }],
    ['location is approximate', { location: APPROXIMATE }],
    ['it was refused before', { backgroundLocation: DENIED }],
  ])('background location is left out when %s', async (_reason, settings) => {
    const { permissions, Location } = launch(settings);

    await permissions.request();

    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('opening settings', () => {
  const PAGES_SERVED_BY_THE_APP_PAGE = Platform.select({
    ios: ['app', 'locationServices', 'notifications'],
    android: ['app'],
  });

  test.each(PAGES_SERVED_BY_THE_APP_PAGE)("%s leads to the app's own page", async (page) => {
    const { permissions, Linking } = launch();

    await permissions.openSettings(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    test("locationServices leads to the phone's location switch", async () => {
      const { permissions, Linking } = launch();

      await permissions.openSettings('locationServices');

      expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    });

    test.each([
      ['notifications', 'openNotificationSettings'],
      ['exactAlarms', 'openAlarmPermissionSettings'],
      ['battery', 'openBatteryOptimizationSettings'],
    ])('%s leads to a page of its own', async (page, opener) => {
      const { permissions, notifee } = launch();

      await permissions.openSettings(page);

      expect(notifee[opener]).toHaveBeenCalledTimes(1);
    });
  }
});
