/** modules/wake-up. The wait starts when the call arrives, so a slow call wakes the app late. */
export function loadWakeUp(app) {
  return app.nativeCalls('wakeUp', {
    wakeAfter: (delayMs) => new Promise((wake) => app.after(Math.trunc(delayMs), wake)),
  });
}
