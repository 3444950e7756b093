import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../types/sharing';

export const sharing: Sharing = {
  // Android goes by the type, and iOS by the file's extension.
  share: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
