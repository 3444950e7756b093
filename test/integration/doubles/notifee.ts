import { createTray } from './notificationTray';

const SET_ALARM_CLOCK = 4;
const DOZE_DELAY_MS = 9 * 60_000;
const IOS_MOST_PENDING = 64;
const [DISPLAYED, TRIGGER] = [1, 2];

// Android answers before it has written to its store, and one write can overtake another.
const ANDROID_INSERT_MS = 5;
const ANDROID_DELETE_MS = 30;

/**
 * The native half of notifee, after NotifeeCore.m, NotificationManager.java and
 * NotifeeAlarmManager.java. Its JavaScript, which checks every argument, is the real one.
 */
export function createNotifee(system, wakeApp) {
  const tray = createTray(system);
  const store = new Map();
  const alarms = new Map();
  let answer = null;
  let mostPending = 0;

  const write = (lagMs, change) => (system.isIos ? change() : system.after(lagMs, change));
  const display = (notification) => void (answer === 'allow' && tray.post(notification));
  const cancelDisplayed = (ids) => ids.forEach((id) => tray.shown.delete(id));

  function clearAlarm(id) {
    alarms.get(id)?.();
    alarms.delete(id);
  }

  function cancelTriggers(ids) {
    ids.forEach(clearAlarm);
    write(ANDROID_DELETE_MS, () => ids.forEach((id) => store.delete(id)));
  }

  function ring(id) {
    if (store.has(id)) display(store.get(id));
    // Android starts JavaScript to tell it of the delivery (NotifeeEventSubscriber.java).
    if (!system.isIos) wakeApp();
    cancelTriggers([id]);
  }

  function dueAt({ timestamp, alarmManager }) {
    if (system.isIos) return Math.floor(timestamp / 1000) * 1000;
    return alarmManager?.type === SET_ALARM_CLOCK ? timestamp : timestamp + DOZE_DELAY_MS;
  }

  function createTriggerNotification(notification, trigger) {
    const { id } = notification;
    clearAlarm(id);
    // A date that has gone by since the call was made never comes round again on iOS.
    const hasPassed = dueAt(trigger) < system.clock.now();
    if (system.isIos && (hasPassed || alarms.size >= IOS_MOST_PENDING)) return cancelTriggers([id]);
    write(ANDROID_INSERT_MS, () => store.set(id, notification));
    if (!system.isIos && !system.allowsExactAlarms) return;
    const cancel = system.clock.wakeAt(dueAt(trigger), () => ring(id));
    alarms.set(id, cancel);
    mostPending = Math.max(mostPending, alarms.size);
  }

  function getNotificationSettings() {
    const unasked = system.isIos ? -1 : 0;
    const status = answer === null ? unasked : Number(answer === 'allow');
    const alarm = Number(system.allowsExactAlarms);
    return { authorizationStatus: status, ios: { sound: status }, android: { alarm } };
  }

  const onBoth = {
    createTriggerNotification,
    displayNotification: display,
    getTriggerNotificationIds: () => [...store.keys()],
    getDisplayedNotifications: () =>
      [...tray.shown].map(([id, notification]) => ({ id, notification })),
    cancelDisplayedNotifications: () => tray.shown.clear(),
    cancelTriggerNotifications() {
      [...alarms.keys()].forEach(clearAlarm);
      write(ANDROID_DELETE_MS, () => store.clear());
    },
    getNotificationSettings,
    requestPermission() {
      answer ??= system.ask('notifications');
      return getNotificationSettings();
    },
  };

  const onIos = {
    cancelTriggerNotificationsWithIds: cancelTriggers,
    cancelTriggerNotification: (id) => cancelTriggers([id]),
    cancelDisplayedNotificationsWithIds: cancelDisplayed,
    cancelDisplayedNotification: (id) => cancelDisplayed([id]),
  };

  const onAndroid = {
    createChannel: tray.createChannel,
    deleteChannel: (id) => void tray.channels.delete(id),
    isBatteryOptimizationEnabled: () => false,
    cancelAllNotificationsWithIds(ids, type) {
      if (type !== TRIGGER) cancelDisplayed(ids);
      if (type !== DISPLAYED) cancelTriggers(ids);
    },
  };

  const calls = { ...onBoth, ...(system.isIos ? onIos : onAndroid) };

  return {
    createChannel: tray.createChannel,
    shown: () => [...tray.shown.values()],
    channels: () => [...tray.channels.values()],
    mostPending: () => mostPending,
    load: (app) => ({
      ANDROID_API_LEVEL: system.androidVersion + 20,
      ...app.nativeCalls('notifee', calls, { inOrder: system.isIos }),
    }),
  };
}
