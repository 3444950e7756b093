/** What the system does with a notification that is due. */
export function createTray(system) {
  const shown = new Map();
  const channels = new Map();

  function soundOnIos({ ios }) {
    const isHidden = system.isFocusOn && ios.interruptionLevel !== 'timeSensitive';
    const isHushed = system.isInForeground && !ios.foregroundPresentationOptions.sound;
    return system.isRingerOn && !isHidden && !isHushed && ios.sound?.replace('.wav', '');
  }

  function soundOnAndroid({ id, android }) {
    const { sound, isAlarm } = channels.get(android.channelId);
    const isHidden = system.isFocusOn && android.category !== 'alarm';
    const isUpdate = android.onlyAlertOnce && shown.has(id);
    return (system.isRingerOn || isAlarm) && !isHidden && !isUpdate && sound;
  }

  function expire(notification) {
    if (shown.get(notification.id) === notification) shown.delete(notification.id);
  }

  return {
    shown,
    channels,
    /** A channel keeps the sound that it was first given. */
    createChannel: (channel) => void channels.set(channel.id, channels.get(channel.id) ?? channel),
    post(notification) {
      if (!system.isIos && !channels.has(notification.android.channelId)) return;
      const sound = system.isIos ? soundOnIos(notification) : soundOnAndroid(notification);
      if (sound) system.hear(sound, 'notification');
      shown.set(notification.id, notification);
      const timeoutMs = notification.android?.timeoutAfter;
      if (timeoutMs) system.after(timeoutMs, () => expire(notification));
    },
  };
}
