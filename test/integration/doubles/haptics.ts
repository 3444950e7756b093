/** expo-haptics. A pocket does not feel it, and on Android it ends a vibration that is running. */
export function createHaptics(system, { vibrations }) {
  function tap() {
    const last = vibrations.at(-1);
    if (system.isIos || !last) return;
    last.lengthMs = Math.min(last.lengthMs, system.clock.now() - last.at);
  }

  return {
    load: (app) => ({
      NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
      ...app.nativeCalls('haptics', { notificationAsync: tap }),
    }),
  };
}
