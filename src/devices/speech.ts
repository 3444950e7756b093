import { speak } from 'expo-speech';
import type { Speech } from '../types/devices';

export const speech: Speech = {
  say: (text, volume) =>
    speak(text, {
      volume,
      // The words are English, whatever the phone's language.
      language: 'en',
      // expo-audio closes the app's iOS session 100 ms after a sound ends, under the words that
      // follow it. And nothing would close it after the words, so music would stay ducked.
      useApplicationAudioSession: false,
    }),
};
