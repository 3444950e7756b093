import { Platform } from 'react-native';
import { t } from '../i18n';
import type { BookedCueKind } from '../types/cues';
import type { Booking, Notice, Notifications } from '../types/devices';
import { CUE_SOUNDS } from '../utils/cueSounds';
import { createQueue } from '../utils/queue';
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  notifee,
  TriggerType,
  type Notification,
} from './notificationLibrary';

/** An Android channel's sound can never change, so each sound has a channel of its own. */
type Channel = BookedCueKind | 'notices';

/** Android drops an app's new notifications once dozens are on show, so old cues must leave. */
const TIMED_CUE_SHOWN_MS = 10 * 60_000;

const MOST_STORE_READS = 50;

function soundOf(channel: Channel): { ios: string; android: string } {
  if (channel === 'notices') return { ios: 'default', android: 'default' };
  const { name } = CUE_SOUNDS[channel];
  return { ios: `${name}.wav`, android: name };
}

/** Does nothing on iOS, or when the channel exists. */
async function createChannel(channel: Channel): Promise<void> {
  await notifee.createChannel({
    id: channel,
    name: t(`system.channels.${channel}`),
    sound: soundOf(channel).android,
    importance: AndroidImportance.HIGH,
  });
}

function toNotification({ id, title, body }: Notice, channel: Channel): Notification {
  const sound = soundOf(channel);
  const isTimedCue = channel !== 'notices' && channel !== 'trackingStopped';
  return {
    id,
    title,
    body,
    // A Focus hides ordinary notifications.
    ios: { sound: sound.ios, interruptionLevel: 'timeSensitive' },
    android: {
      channelId: channel,
      // Android 7 has no channels, and takes these two from the notification.
      sound: sound.android,
      importance: AndroidImportance.HIGH,
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'notification_icon',
      // Without it a tap would not open the app.
      pressAction: { id: 'default' },
      ...(isTimedCue && { timeoutAfter: TIMED_CUE_SHOWN_MS }),
    },
  };
}

/**
 * On Android, notifee resolves before it has written to its store, and its writes can overtake
 * each other: a late delete would silence the next booking of that id. Each read is a native round
 * trip, so this waits without a timer.
 */
async function waitForStore(hasCaughtUp: (storedIds: string[]) => boolean): Promise<void> {
  for (let read = 0; read < MOST_STORE_READS; read++) {
    if (hasCaughtUp(await notifee.getTriggerNotificationIds())) return;
  }
}

async function book(booking: Booking): Promise<void> {
  await createChannel(booking.kind);
  await notifee.createTriggerNotification(toNotification(booking, booking.kind), {
    type: TriggerType.TIMESTAMP,
    timestamp: booking.at,
    // The only kind of alarm that Android neither delays nor rations while the phone dozes.
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
  await waitForStore((storedIds) => storedIds.includes(booking.id));
}

async function cancel(ids: string[]): Promise<void> {
  await notifee.cancelTriggerNotifications(ids);
  await waitForStore((storedIds) => !storedIds.some((id) => ids.includes(id)));
}

const inOrder = createQueue();

export const notifications: Notifications = {
  firesByLocalTime: Platform.OS === 'ios',

  book: (booking) => inOrder(() => book(booking)),

  cancel: (id) => inOrder(() => cancel([id])),

  // By id, because notifee's own cancel-all empties Android's store later, new bookings included.
  cancelAll: () => inOrder(async () => cancel(await notifee.getTriggerNotificationIds())),

  async show(notice) {
    await createChannel('notices');
    await notifee.displayNotification(toNotification(notice, 'notices'));
  },
};
