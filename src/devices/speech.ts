import { speak, stop } from 'expo-speech';
import type { Speech } from '../types/devices';

export const speech: Speech = {
  say: (text, volume) =>
    new Promise((resolve, reject) => {
      speak(text, {
        volume,
        // The words are English, whatever the phone's language.
        language: 'en',
        // The app's session is the one that iOS lets play on a locked, muted phone.
        useApplicationAudioSession: true,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stop: () => stop(),
};
