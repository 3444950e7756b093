import type { TimedCue } from '../../race/schedule';
import type { PlayedCueKind } from '../../types/cues';
import type { Devices, Sound } from '../../types/devices';
import type { EpochMs } from '../../types/race';
import { CUE_SOUNDS } from '../../utils/cueSounds';
import { createAlarm } from '../alarm';
import { attempt } from '../attempt';
import type { Ducking } from './ducking';

const LOAD_BEFORE_MS = 1000;
/** A sound may start late. Any later than this, as after a phone call, it would mislead. */
const RELEASE_AFTER_END_MS = 2000;

/** Plays sounds. Each has a player only from just before it until just after it. */
export interface Speaker {
  /** Has the next timed cue loaded in time for its instant. Safe to repeat. */
  expect: (cue: TimedCue | undefined) => void;
  /** Resolves to whether it played. A timed cue gives its instant. */
  play: (cue: { kind: PlayedCueKind; at?: EpochMs }, volume: number) => Promise<boolean>;
}

export function createSpeaker({ clock, sounds }: Devices, ducking: Ducking): Speaker {
  const loadAlarm = createAlarm(clock, () => void attempt('load a sound', loadExpected));
  let expected: TimedCue | undefined;
  let loaded: { at: EpochMs; sound: Sound } | undefined;

  function load(kind: PlayedCueKind, startAt: EpochMs): Sound {
    const sound = sounds.load(kind);
    ducking.hold();
    clock.wakeAt(startAt + CUE_SOUNDS[kind].lengthMs + RELEASE_AFTER_END_MS, () => {
      void attempt(`release ${kind}`, sound.release);
      ducking.release();
    });
    return sound;
  }

  function loadExpected(): void {
    if (expected) loaded = { at: expected.at, sound: load(expected.kind, expected.at) };
  }

  return {
    expect(cue) {
      if (cue?.at === expected?.at) return;
      expected = cue;
      if (cue) loadAlarm.setFor(cue.at - LOAD_BEFORE_MS);
      else loadAlarm.clear();
    },
    play: ({ kind, at }, volume) =>
      attempt(`play ${kind}`, () => {
        const sound = loaded && loaded.at === at ? loaded.sound : load(kind, clock.now());
        return sound.play(volume);
      }),
  };
}
