/** expo-location's permissions, after LocationModule.kt and the requesters in ios/Requesters. */
export function createLocationPermission(system) {
  /** The runner's answers: 'allow', 'once', 'approximate' or 'refuse'. Null before the question. */
  const given = { location: null, background: null };
  let refusals = 0;

  const isGranted = () => ['allow', 'once', 'approximate'].includes(given.location);
  const isAlways = () => isGranted() && given.background === 'allow';
  // iOS asks once, and Android until it has been refused twice.
  const canAskAgain = () => refusals < (system.isIos ? 1 : 2);

  function response(granted, answer) {
    if (system.isIos && !system.isLocationOn) return { status: 'denied', granted: false };
    const status = granted ? 'granted' : answer ? 'denied' : 'undetermined';
    return { status, granted, canAskAgain: canAskAgain() };
  }

  function readForeground() {
    const isPrecise = given.location !== 'approximate';
    const details = system.isIos
      ? { ios: { accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
    return { ...response(isGranted(), given.location), ...details };
  }

  const readBackground = () => response(isAlways(), given.background);

  return {
    isGranted,
    isAlways,
    /** iOS forgets a one-time answer. Android remembers having asked, and reads as denied. */
    lapse() {
      if (given.location === 'once') given.location = system.isIos ? null : 'lapsed';
    },
    calls: {
      hasServicesEnabledAsync: () => system.isLocationOn,
      getForegroundPermissionsAsync: readForeground,
      getBackgroundPermissionsAsync: readBackground,
      requestForegroundPermissionsAsync() {
        if (isGranted() || !canAskAgain()) return readForeground();
        given.location = system.ask('location');
        if (given.location === 'refuse') refusals++;
        return readForeground();
      },
      requestBackgroundPermissionsAsync() {
        if (given.location === 'allow') given.background ??= system.ask('backgroundLocation');
        return readBackground();
      },
    },
  };
}
