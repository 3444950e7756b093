import type { Files } from '../../src/types/sharing';

/** Files kept in memory, each as the pieces that were written. A file's uri is its name. */
export function createMemoryFiles() {
  const contents = new Map<string, Uint8Array<ArrayBuffer>[]>();
  const device: Files = {
    create(name) {
      const pieces: Uint8Array<ArrayBuffer>[] = [];
      contents.set(name, pieces);
      return {
        uri: name,
        write: (bytes) => void pieces.push(bytes.slice()),
        close() {},
        discard: () => void contents.delete(name),
      };
    },
    deleteAll: () => contents.clear(),
    freeBytes: () => Infinity,
  };
  return { device, contents };
}
