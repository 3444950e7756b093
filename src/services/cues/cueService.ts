import { t } from '../../i18n';
import { isTimed, type Cue } from '../../race/cues';
import type { Stores } from '../../stores/createStores';
import type { PlayedCueKind } from '../../types/cues';
import type { Cancel, Devices } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { CUE_SOUNDS } from '../../utils/cueSounds';
import { attempt } from '../attempt';
import type { BackupBellService } from './backupBellService';
import { cueWords } from './cueWords';
import { createVoice } from './voice';

const STALE_AFTER_END_MS = 2000;
const PIP_LENGTH_MS = 200;
const COUNT = ['three', 'two', 'one'] as const;

export interface CueService {
  prepare: () => void;
  /** Sound, haptic, then speech. */
  play: (cues: Cue[]) => void;
  testBell: () => Promise<void>;
  /** For trouble that has no cue of its own. Speech alone could be off, or have died. */
  warn: (words: string) => void;
  /** Drops whatever was still to be said. */
  hush: () => void;
}

export function createCueService(
  devices: Devices,
  stores: Stores,
  backupBells: BackupBellService,
): CueService {
  const { clock, sounds, haptics, toasts } = devices;
  const voice = createVoice(devices, stores);
  const sounding = new Map<PlayedCueKind, { endsAt: EpochMs; cancelStop: Cancel }>();

  function quietAt(): EpochMs {
    return Math.max(clock.now(), ...[...sounding.values()].map((sound) => sound.endsAt));
  }

  function sound(kind: PlayedCueKind): Promise<boolean> {
    const settings = stores.settings.getState();
    const played = attempt(`play ${kind}`, () => sounds.play(kind, settings.volume));
    if (settings.haptics) void attempt('vibrate', () => haptics.pulse(kind));

    // Android resumes a cue that a call has interrupted, however much later.
    const endsAt = clock.now() + CUE_SOUNDS[kind].lengthMs;
    const cancelStop = clock.wakeAt(endsAt + STALE_AFTER_END_MS, () => stop(kind));
    sounding.get(kind)?.cancelStop();
    sounding.set(kind, { endsAt, cancelStop });
    voice.holdUntil(endsAt);
    return played;
  }

  function stop(kind: PlayedCueKind): void {
    sounding.delete(kind);
    void attempt(`stop ${kind}`, () => sounds.stop(kind));
  }

  function countBetweenPips(firstPipAt: EpochMs): void {
    COUNT.forEach((number, pip) => {
      const pipAt = firstPipAt + pip * 1000;
      // Another cue's sound may hold a number back until it is no longer true.
      const words = () => (clock.now() < pipAt + 1000 ? t(`cues.count.${number}`) : null);
      voice.sayAt(pipAt + PIP_LENGTH_MS, words);
    });
  }

  function wordsNow(cue: Cue): string | null {
    const { live } = stores.race.getState();
    return live && cueWords(cue, live, stores.settings.getState().unit, clock.now());
  }

  async function play(cue: Cue): Promise<void> {
    const playing = sound(cue.kind);
    if (cue.kind === 'countdown') countBetweenPips(clock.now());
    else voice.sayAt(quietAt(), () => wordsNow(cue));
    if ((await playing) && isTimed(cue)) backupBells.confirmPlayed(cue);
  }

  return {
    prepare: () => void attempt('load sounds', sounds.prepare),
    play: (cues) => cues.forEach((cue) => void play(cue)),
    async testBell() {
      if (!(await sound('bell'))) toasts.show('error', t('race.testBellFailed'));
    },
    warn(words) {
      void sound('stoppedShort');
      voice.sayAt(quietAt(), () => words);
    },
    hush: voice.hush,
  };
}
