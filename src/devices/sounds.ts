import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import type { PlayedCueKind } from '../types/cues';
import type { Sounds } from '../types/devices';
import { SOUND_FILES } from './soundFiles';

interface UnconfirmedPlay {
  confirm: () => void;
  fail: (error: Error) => void;
}

const KINDS = Object.keys(SOUND_FILES) as PlayedCueKind[];

const players = new Map<PlayedCueKind, AudioPlayer>();
const unconfirmedPlays = new Map<PlayedCueKind, UnconfirmedPlay>();
let audioModeIsSet = false;

async function setAudioMode(): Promise<void> {
  // A field left out goes back to its native default, which on iOS obeys the mute switch.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // iOS starts a session in the background only if it mixes with other audio.
    interruptionMode: 'duckOthers',
  });
  audioModeIsSet = true;
}

function loadPlayer(kind: PlayedCueKind): AudioPlayer {
  const player = createAudioPlayer(SOUND_FILES[kind]);
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      unconfirmedPlays.get(kind)?.fail(new Error(status.error));
      // A player that has failed never plays again, so the next cue loads a new one.
      players.delete(kind);
      subscription.remove();
      player.remove();
      return;
    }
    // While it buffers, Android reports the wish to play as "playing".
    if (status.playing && !status.isBuffering) unconfirmedPlays.get(kind)?.confirm();
  });
  players.set(kind, player);
  return player;
}

function playerFor(kind: PlayedCueKind): AudioPlayer {
  return players.get(kind) ?? loadPlayer(kind);
}

async function playFromStart(kind: PlayedCueKind, volume: number): Promise<void> {
  const player = playerFor(kind);
  // Before the seek: on Android a finished player starts again as soon as it is rewound.
  player.volume = volume;
  // Without the mode a muted iPhone would confirm a cue that nobody heard.
  if (!audioModeIsSet) await setAudioMode();
  await player.seekTo(0);
  player.play();
}

export const sounds: Sounds = {
  needsForegroundStart: Platform.OS === 'android',

  async prepare() {
    await setAudioMode();
    KINDS.forEach(playerFor);
  },

  play: (kind, volume) =>
    new Promise((confirm, fail) => {
      unconfirmedPlays.set(kind, { confirm, fail });
      playFromStart(kind, volume).catch(fail);
    }),

  stop(kind) {
    unconfirmedPlays.get(kind)?.fail(new Error('Playback never started.'));
    unconfirmedPlays.delete(kind);
    const player = players.get(kind);
    // Muted, not paused. After a call Android resumes even a player that we have paused, and on
    // iOS a pause closes the audio session 100 ms later, when the next cue may be starting.
    if (player) player.volume = 0;
  },
};
