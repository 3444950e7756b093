import { Platform } from 'react-native';
import { loudness } from '../../modules/loudness';
import { t } from '../i18n';
import { TIMED_CUE_KINDS, type NotifiedCueKind } from '../types/cues';
import type { Notice, Notifications } from '../types/devices';
import { CUE_SOUNDS } from '../utils/cueSounds';
import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  notifee,
  TriggerType,
  type Notification,
} from './notificationLibrary';

/** Android drops an app's new notifications once dozens are on show, so old cues must leave. */
const TIMED_CUE_SHOWN_MS = 10 * 60_000;

const MOST_STORE_READS = 50;

/** An Android channel can never change, so each sound has one of its own. iOS has no channels. */
async function channelFor(kind: NotifiedCueKind | undefined): Promise<string> {
  if (!kind) {
    const name = t('system.channels.notices');
    await notifee.createChannel({
      id: 'notices',
      name,
      sound: 'default',
      importance: AndroidImportance.HIGH,
    });
    return 'notices';
  }
  const id = `alarm-${kind}`;
  // Notifee's own channels use the notification stream, which vibrate mode mutes.
  if (Platform.OS === 'android') {
    loudness.createAlarmChannel(id, t(`system.channels.${kind}`), CUE_SOUNDS[kind].name);
  }
  return id;
}

/** Version 1.0's channels would otherwise stay in Android's settings, under the same names. */
export async function deleteRetiredChannels(): Promise<void> {
  for (const id of [...TIMED_CUE_KINDS, 'trackingStopped']) await notifee.deleteChannel(id);
}

async function toNotification({ id, title, body, kind }: Notice): Promise<Notification> {
  const sound = kind && CUE_SOUNDS[kind].name;
  const isTimedCue = TIMED_CUE_KINDS.some((timedKind) => timedKind === kind);
  return {
    id,
    title,
    body,
    // A Focus hides ordinary notifications.
    ios: { sound: sound ? `${sound}.wav` : 'default', interruptionLevel: 'timeSensitive' },
    android: {
      channelId: await channelFor(kind),
      // Android 7 has no channels, and takes these two from the notification.
      sound: sound ?? 'default',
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

export const notifications: Notifications = {
  firesByLocalTime: Platform.OS === 'ios',

  async book(booking) {
    await notifee.createTriggerNotification(await toNotification(booking), {
      type: TriggerType.TIMESTAMP,
      timestamp: booking.at,
      // The only kind of alarm that Android neither delays nor rations while the phone dozes.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
    await waitForStore((storedIds) => storedIds.includes(booking.id));
  },

  async cancel(id) {
    await notifee.cancelTriggerNotifications([id]);
    await waitForStore((storedIds) => !storedIds.includes(id));
  },

  pendingIds: () => notifee.getTriggerNotificationIds(),

  async show(notice) {
    await notifee.displayNotification(await toNotification(notice));
  },

  dismiss: (ids) => notifee.cancelDisplayedNotifications(ids),

  async shownIds() {
    const shown = await notifee.getDisplayedNotifications();
    return shown.flatMap(({ notification }) => notification.id ?? []);
  },
};
