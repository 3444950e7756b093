/** modules/loudness. Its functions answer at once. */
export function createLoudness(system, notifee) {
  const onBoth = { mediaVolume: () => system.mediaVolume };
  const onAndroid = {
    isRingerSilenced: () => !system.isRingerOn,
    createAlarmChannel: (id, name, sound) =>
      notifee.createChannel({ id, name, sound, isAlarm: true }),
  };

  return { load: () => (system.isIos ? onBoth : { ...onBoth, ...onAndroid }) };
}
