import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '../types/sharing';

// In the cache, which Android's share sheet may read and which no backup holds.
const exportsFolder = () => new Directory(Paths.cache, 'exports');

export const files: Files = {
  create(name) {
    const file = new File(exportsFolder(), name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return {
      uri: file.uri,
      write: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
      discard() {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },

  deleteAll() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },

  freeBytes: () => Paths.availableDiskSpace,
};
