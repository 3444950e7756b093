import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import './fakeNotifeeModule';
import { notifee } from '../notificationLibrary';
import { createPhoneDevices } from '../phoneDevices';

jest.mock('../../../modules/loudness', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-maps', () => ({}));

beforeEach(() => jest.clearAllMocks());

test('the splash is held from the start', () => {
  createPhoneDevices();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test("notifee's background events have a handler from the start", () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

  createPhoneDevices();

  expect(onBackgroundEvent).toHaveBeenCalledWith(expect.any(Function));
});

test('races are kept in loneyard.db', async () => {
  await createPhoneDevices().openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('loneyard.db', expect.anything());
});
