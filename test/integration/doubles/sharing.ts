/** expo-sharing. The sheet reads the file when it opens. */
export function createSharing(files) {
  const shared = [];

  function shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    shared.push({ uri, mimeType, bytes: files.read(uri) });
  }

  return { shared, load: (app) => app.nativeCalls('sharing', { shareAsync }) };
}
