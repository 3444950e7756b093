import { Platform } from 'react-native';
import { native, store, storedIdsOnceSettled } from './fakeNotifeeModule';
import { notifications } from '../notifications';

jest.mock('../../../modules/loudness', () => ({ loudness: { createAlarmChannel() {} } }));

const IN_AN_HOUR = Math.ceil(Date.now() / 1000) * 1000 + 3_600_000;
const BELL = { id: 'bell-2', kind: 'bell', at: IN_AN_HOUR, title: 'Yard 2', body: 'Go.' };

beforeEach(() => store.clear());

afterEach(storedIdsOnceSettled);

test('only iOS fires by local time', () => {
  expect(notifications.firesByLocalTime).toBe(Platform.select({ ios: true, android: false }));
});

test('a booking is not done until it has reached the store', async () => {
  await notifications.book(BELL);

  expect([...store.keys()]).toEqual(['bell-2']);
});

test('a booking that never reaches the store is not waited for without end', async () => {
  native.createTriggerNotification.mockResolvedValueOnce();

  await expect(notifications.book(BELL)).resolves.toBeUndefined();
});

test('a booking made straight after its cancel is kept', async () => {
  await notifications.book(BELL);

  await notifications.cancel('bell-2');
  await notifications.book(BELL);

  expect(await storedIdsOnceSettled()).toEqual(['bell-2']);
});
