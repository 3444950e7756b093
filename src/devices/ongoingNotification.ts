import { t } from '../i18n';
import type { OngoingNotification } from '../types/companions';
import { AndroidImportance, AndroidVisibility, notifee } from './notificationLibrary';

const ID = 'raceClock';

let hasChannel = false;

async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: ID,
    name: t('companions.channel'),
    // Android can keep anything less important off the lock screen. It has no sound.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  });
  hasChannel = true;
}

export const ongoingNotification: OngoingNotification = {
  kind: 'notification',

  async show({ title, caption, countdownTo, distance }, forMs) {
    if (!hasChannel) await createChannel();
    await notifee.displayNotification({
      id: ID,
      title,
      // Android draws this beside the countdown.
      subtitle: caption,
      body: distance,
      android: {
        channelId: ID,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        visibility: AndroidVisibility.PUBLIC,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
        timeoutAfter: forMs,
        ...(countdownTo !== null && {
          timestamp: countdownTo,
          showChronometer: true,
          chronometerDirection: 'down',
        }),
      },
    });
  },

  hide: () => notifee.cancelDisplayedNotification(ID),
};
