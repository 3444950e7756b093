import { Platform } from 'react-native';
import { files } from '../../src/devices/files';
import { sharing } from '../../src/devices/sharing';
import { snapshots } from '../../src/devices/snapshots';
import type { Sharing } from '../../src/types/sharing';
import { createMemoryFiles } from '../standIns/memoryFiles';

const memory = createMemoryFiles();

const download: Sharing = {
  async share(name, type) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(memory.contents.get(name), { type }));
    link.download = name;
    link.click();
  },
};

/** A browser downloads a shared file. A development build opens its real share sheet. */
export const devSharing = {
  ...(Platform.OS === 'web' ? { files: memory.device, sharing: download } : { files, sharing }),
  snapshots,
};
