import { sounds } from '../../src/devices/sounds';
import type { Sounds } from '../../src/types/devices';
import { controls } from './controls';
import { report } from './reports';

/** The real sounds, confirmed at once: a fast clock cannot wait for a player. */
export function createDevSounds(isSkipping: () => boolean): Sounds {
  // A browser refuses to play before the first click.
  const canPlay = () => navigator.userActivation?.hasBeenActive !== false && !isSkipping();

  return {
    ...sounds,
    duckMusic: async () => void (canPlay() && sounds.duckMusic().catch(() => {})),
    load(kind) {
      const sound = canPlay() ? sounds.load(kind) : null;
      return {
        async play(volume) {
          if (controls.getState().isMuted) return report('Sound', `${kind}, muted`);
          report('Sound', kind);
          sound?.play(volume).catch(() => report('Sound', `${kind}, cut off`));
        },
        release: () => sound?.release(),
      };
    },
  };
}
