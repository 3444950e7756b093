import type { PlayedCueKind } from '../../src/types/cues';
import type { Devices } from '../../src/types/devices';

interface Options {
  needsForegroundStart: boolean;
  onSound: (kind: PlayedCueKind) => void;
  onWords: (text: string) => void;
}

/** A speaker. At a media volume of zero it plays as ever, and nothing is heard. */
export function createFakeAudio({ needsForegroundStart, onSound, onWords }: Options) {
  const state = { mediaVolume: 1, isRingerSilenced: false, isMusicDucked: false, playerCount: 0 };

  const devices: Pick<Devices, 'sounds' | 'speech' | 'loudness'> = {
    sounds: {
      needsForegroundStart,
      load(kind) {
        state.playerCount += 1;
        return {
          async play() {
            if (state.mediaVolume > 0) onSound(kind);
          },
          release: () => void (state.playerCount -= 1),
        };
      },
      duckMusic: async () => void (state.isMusicDucked = true),
      restoreMusic: async () => void (state.isMusicDucked = false),
    },
    speech: {
      async say(text) {
        if (state.mediaVolume > 0) onWords(text);
      },
      stop: async () => {},
    },
    loudness: {
      mediaVolume: () => state.mediaVolume,
      isRingerSilenced: () => state.isRingerSilenced,
    },
  };

  return { state, devices };
}
