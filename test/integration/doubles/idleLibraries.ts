import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

export const CARD_PICTURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x00, 0xff]);

/** Libraries that the adapters load, but that hold no state which a race depends on. */
export const IDLE_LIBRARIES = {
  'expo/virtual/env': { env: {} },
  'expo-constants': {},
  'expo-crypto': { randomUUID },
  'expo-linking': {},
  'expo-localization': {
    getLocales: () => [{ measurementSystem: 'metric' }],
    getCalendars: () => [{ uses24hourClock: true }],
  },
  'expo-splash-screen': { preventAutoHideAsync: async () => true, hide() {} },
  'react-native-maps': {},
  'react-native-toast-message': { show() {} },
  'react-native-view-shot': { captureRef: async () => CARD_PICTURE.toString('base64') },
  'react-native/Libraries/vendor/emitter/EventEmitter': EventEmitter,
};
