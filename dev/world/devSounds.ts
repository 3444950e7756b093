import { sounds } from '../../src/devices/sounds';
import type { Sounds } from '../../src/types/devices';
import { report } from './reports';

/** The real sounds, confirmed at once: a fast clock cannot wait for a player. */
export function createDevSounds(isSkipping: () => boolean): Sounds {
  return {
    ...sounds,
    async play(kind, volume) {
      report('Sound', kind);
      // A browser refuses to play before the first click.
      const isBlocked = navigator.userActivation?.hasBeenActive === false;
      if (!isBlocked && !isSkipping())
        sounds.play(kind, volume).catch(() => report('Sound', `${kind}, cut off`));
    },
  };
}
