import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Toasts } from '../types/devices';

export const toasts: Toasts = {
  show(tone, message) {
    Toast.show({ type: tone, text1: message });
    AccessibilityInfo.announceForAccessibility(message);
  },
};
