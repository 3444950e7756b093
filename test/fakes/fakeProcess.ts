import type { AppLifecycle, Cancel, Clock, LocationListener } from '../../src/types/devices';

export type FakeProcess = ReturnType<typeof createFakeProcess>;

/** What belongs to one run of the app and dies with it: its wake-ups and its listeners. */
export function createFakeProcess(systemClock: Clock, startsInForeground: boolean) {
  const wakeUps = new Set<Cancel>();
  const foregroundListeners: ((inForeground: boolean) => void)[] = [];
  const locationListeners: LocationListener[] = [];
  const state = { inForeground: startsInForeground, isSplashShown: true, losesWakeUps: false };

  const clock: Clock = {
    ...systemClock,
    wakeAt(at, callback) {
      const cancelOnSystem = systemClock.wakeAt(at, () => {
        wakeUps.delete(cancel);
        if (!state.losesWakeUps) callback();
      });
      function cancel(): void {
        wakeUps.delete(cancel);
        cancelOnSystem();
      }
      wakeUps.add(cancel);
      return cancel;
    },
  };

  const lifecycle: AppLifecycle = {
    isInForeground: () => state.inForeground,
    onForegroundChange: (listener) => void foregroundListeners.push(listener),
    hideSplash: () => void (state.isSplashShown = false),
  };

  return {
    clock,
    lifecycle,
    state,
    locationListeners,
    wakeUpCount: () => wakeUps.size,
    listenerCount: () => foregroundListeners.length + locationListeners.length,
    setForeground(inForeground: boolean) {
      state.inForeground = inForeground;
      for (const listener of foregroundListeners) listener(inForeground);
    },
    kill() {
      for (const cancel of wakeUps) cancel();
      foregroundListeners.length = 0;
      locationListeners.length = 0;
    },
  };
}
