import type { Sounds } from '../../types/devices';
import { attempt } from '../attempt';

/** Keeps music low from a cue's first sound to its last word. Each `hold` needs one `release`. */
export interface Ducking {
  hold: () => void;
  release: () => void;
}

export function createDucking(sounds: Sounds): Ducking {
  let holds = 0;
  return {
    hold() {
      holds += 1;
      if (holds === 1) void attempt('duck the music', sounds.duckMusic);
    },
    release() {
      holds -= 1;
      if (holds === 0) void attempt('restore the music', sounds.restoreMusic);
    },
  };
}
