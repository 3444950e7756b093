import { speak } from 'expo-speech';
import { speech } from '../speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test("words are spoken in English, at the cue's volume, outside the sounds' audio session", () => {
  speech.say('Turn around', 0.6);

  expect(speak).toHaveBeenCalledWith('Turn around', {
    language: 'en',
    volume: 0.6,
    useApplicationAudioSession: false,
  });
});
