import { Platform } from 'react-native';
import { BOOKED_CUE_KINDS } from '../../types/cues';
import { native, store, storedIdsOnceSettled } from './fakeNotifeeModule';
import { AlarmType, AndroidImportance, AndroidVisibility } from '../notificationLibrary';
import { notifications } from '../notifications';

const IN_AN_HOUR = Math.ceil(Date.now() / 1000) * 1000 + 3_600_000;
const BELL = { id: 'bell-2', kind: 'bell', at: IN_AN_HOUR, title: 'Yard 2', body: 'Go.' };
const NOTICE = { id: 'location', title: 'Location is off', body: 'Open Loneyard.' };

async function book(changes = {}) {
  await notifications.book({ ...BELL, ...changes });
  const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  store.clear();
});

afterEach(storedIdsOnceSettled);

test('only iOS fires by local time', () => {
  expect(notifications.firesByLocalTime).toBe(Platform.select({ ios: true, android: false }));
});

test('a bell is booked with its words, for its instant', async () => {
  expect(await book()).toMatchObject({
    notification: { id: 'bell-2', title: 'Yard 2', body: 'Go.' },
    trigger: { timestamp: IN_AN_HOUR },
  });
});

test('a booking is moved in place, with no cancel', async () => {
  await book();

  await book({ at: IN_AN_HOUR + 2000 });

  expect(native.cancelTriggerNotificationsWithIds).not.toHaveBeenCalled();
  expect(native.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
});

test('a booking in the past fails alone', async () => {
  const outcomes = await Promise.allSettled([book({ id: 'bell-1', at: 1000 }), book()]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a booking that never reaches the store does not hold up the next', async () => {
  native.createTriggerNotification.mockResolvedValueOnce();

  await Promise.all([book({ id: 'bell-1' }), book()]);

  expect(await storedIdsOnceSettled()).toEqual(['bell-2']);
});

test('cancelling one booking leaves the others', async () => {
  await book({ id: 'bell-1' });
  await book();

  await notifications.cancel('bell-1');

  expect(await storedIdsOnceSettled()).toEqual(['bell-2']);
});

test('a booking made straight after its cancel is kept', async () => {
  await book();

  await Promise.all([notifications.cancel('bell-2'), book()]);

  expect(await storedIdsOnceSettled()).toEqual(['bell-2']);
});

test('a booking made straight after cancelling all is kept', async () => {
  await book();

  await Promise.all([notifications.cancelAll(), book()]);

  expect(await storedIdsOnceSettled()).toEqual(['bell-2']);
});

test('cancelling all takes a booking made just before', async () => {
  await Promise.all([book(), notifications.cancelAll()]);

  expect(await storedIdsOnceSettled()).toEqual([]);
});

test("a notice is shown with the system's own sound", async () => {
  await notifications.show(NOTICE);

  const [shown] = native.displayNotification.mock.lastCall;
  expect(shown).toMatchObject({ ...NOTICE, [Platform.OS]: { sound: 'default' } });
});

if (Platform.OS === 'ios') {
  test('a bell rings the cowbell through a Focus', async () => {
    const { notification } = await book();

    expect(notification.ios).toMatchObject({
      sound: 'cowbell.wav',
      interruptionLevel: 'timeSensitive',
    });
  });

  test('a bell rings with the app in front too, for when playback has failed', async () => {
    const { notification } = await book();

    expect(notification.ios.foregroundPresentationOptions.sound).toBe(true);
  });
} else {
  test('a bell is set as an alarm clock', async () => {
    const { trigger } = await book();

    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_ALARM_CLOCK });
  });

  test('each sound has a named channel of its own', async () => {
    for (const kind of BOOKED_CUE_KINDS) await book({ kind });

    expect(native.createChannel.mock.calls.flat()).toMatchObject([
      { id: 'threeMinutes', name: 'Three-minute whistles', sound: 'three_whistles' },
      { id: 'twoMinutes', name: 'Two-minute whistles', sound: 'two_whistles' },
      { id: 'oneMinute', name: 'One-minute whistle', sound: 'one_whistle' },
      { id: 'countdown', name: 'Countdown', sound: 'pips' },
      { id: 'bell', name: 'Bell', sound: 'cowbell' },
      { id: 'trackingStopped', name: 'Tracking stopped', sound: 'tracking_stopped' },
    ]);
  });

  test('a bell rings on an urgent channel', async () => {
    const { notification } = await book();

    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: notification.android.channelId, importance: AndroidImportance.HIGH },
    ]);
  });

  test("a bell shows on the lock screen as an alarm, with the app's icon", async () => {
    const { notification } = await book();

    expect(notification.android).toMatchObject({
      category: 'alarm',
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'notification_icon',
    });
  });

  test('a tap opens the app', async () => {
    const { notification } = await book();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('an id that is still on show rings again when it is booked again', async () => {
    const { notification } = await book({ kind: 'trackingStopped' });

    expect(notification.android.onlyAlertOnce).toBe(false);
  });

  test('a bell that has rung leaves the screen after ten minutes', async () => {
    const { notification } = await book();

    expect(notification.android.timeoutAfter).toBe(600_000);
  });

  test('"Tracking stopped" stays until the runner sees it', async () => {
    const { notification } = await book({ kind: 'trackingStopped' });

    expect(notification.android).not.toHaveProperty('timeoutAfter');
  });
}
