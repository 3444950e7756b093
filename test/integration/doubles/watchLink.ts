/** modules/watch-link, with a watch in reach. */
export function createWatchLink() {
  let latest = null;

  return {
    latest: () => latest,
    load: (app) => app.nativeCalls('watch', { send: (json) => void (latest = JSON.parse(json)) }),
  };
}
