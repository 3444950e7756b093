import { captureRef } from 'react-native-view-shot';
import type { Snapshots } from '../types/sharing';

export const snapshots: Snapshots = {
  // As bytes, not as view-shot's own temporary file, which has no name and escapes "Delete all data".
  async capturePng(view) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
