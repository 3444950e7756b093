import { Platform } from 'react-native';
import { dialogs } from '../../src/devices/dialogs';
import type { Dialogs } from '../../src/types/devices';

// React Native's Alert does nothing in a browser.
const browserDialogs: Dialogs = {
  confirm: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
};

export const devDialogs = Platform.OS === 'web' ? browserDialogs : dialogs;
