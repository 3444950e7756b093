export function createReactNative(system, location) {
  const vibrations = [];

  // iOS suspends an app in the background unless it is tracking. Android stops timers there
  // whatever the app does (JavaTimerManager.kt), apart from ten minutes that nothing may rely on.
  const timersRun = () => system.isInForeground || (system.isIos && location.isTracking());

  function installTimers(app) {
    globalThis.setTimeout = (callback, ms = 0) => {
      const cancel = app.after(ms, () =>
        timersRun() ? callback() : app.events.once('foreground', callback),
      );
      return { cancel, callback };
    };
    globalThis.clearTimeout = (timer) => {
      timer.cancel();
      app.events.off('foreground', timer.callback);
    };
  }

  function createAppState(app) {
    return {
      get currentState() {
        return system.isInForeground ? 'active' : 'background';
      },
      addEventListener(_change, listener) {
        app.events.on('foreground', () => listener('active'));
        app.events.on('background', () => {
          if (system.isIos) listener('inactive');
          listener('background');
        });
      },
    };
  }

  function vibrate(pattern = 400) {
    const lengthMs = [pattern].flat().reduce((sum, ms) => sum + ms);
    vibrations.push({ at: system.clock.now(), lengthMs });
  }

  return {
    vibrations,
    load(app, NativeModules) {
      globalThis.__DEV__ = false;
      installTimers(app);
      return {
        NativeModules,
        Platform: {
          OS: system.platform,
          Version: system.isIos ? '27.0' : system.androidVersion + 20,
        },
        AppState: createAppState(app),
        Vibration: { vibrate },
        NativeEventEmitter: class {
          addListener() {}
        },
        AppRegistry: { registerHeadlessTask() {} },
        AccessibilityInfo: { announceForAccessibility() {} },
      };
    },
  };
}
