import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type InterruptionMode,
} from 'expo-audio';
import { Platform } from 'react-native';
import silenceFile from '../../assets/sounds/silence.wav';
import type { Sound, Sounds } from '../types/devices';
import { SOUND_FILES } from './soundFiles';

let modeChange: Promise<void> = Promise.resolve();

/** Android's speech ducks nothing by itself, and iOS's needs an open session, so this plays under it. */
let silence: Sound | null = null;

function setMode(interruptionMode: InterruptionMode): Promise<void> {
  // A field left out goes back to its native default, which on iOS obeys the mute switch.
  modeChange = setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
  });
  return modeChange;
}

function load(file: number, { loop }: { loop: boolean }): Sound {
  // Otherwise iOS's session closes 100 ms after the sound, under the words that follow it.
  const player = createAudioPlayer(file, { keepAudioSessionActive: true });
  let isReleased = false;
  let answer: { confirm: () => void; fail: (error: Error) => void } | undefined;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) answer?.fail(new Error(status.error));
    // While it buffers, Android reports the wish to play as "playing".
    else if (status.playing && !status.isBuffering) answer?.confirm();
  });

  async function start(volume: number): Promise<void> {
    // Without the mode, a muted iPhone would confirm a cue that nobody heard.
    await modeChange;
    if (isReleased) throw new Error('The sound has been released.');
    player.loop = loop;
    player.volume = volume;
    player.play();
  }

  return {
    play: (volume) =>
      new Promise((confirm, fail) => {
        answer = { confirm, fail };
        start(volume).catch(fail);
      }),
    release() {
      isReleased = true;
      answer?.fail(new Error('Playback never started.'));
      subscription.remove();
      // On Android only the pause gives music its volume back, and only the release frees anything.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const sounds: Sounds = {
  needsForegroundStart: Platform.OS === 'android',

  load: (kind) => load(SOUND_FILES[kind], { loop: false }),

  async duckMusic() {
    const ducking = setMode('duckOthers');
    silence = load(silenceFile, { loop: true });
    await Promise.all([ducking, silence.play(1)]);
  },

  async restoreMusic() {
    silence?.release();
    silence = null;
    // On Android, switching audio off would block every later sound.
    if (Platform.OS !== 'ios') return;
    // The end of a phone call reopens the session, so it must be left in a mode that does not duck.
    await Promise.all([setIsAudioActiveAsync(false), setMode('mixWithOthers')]);
  },
};
