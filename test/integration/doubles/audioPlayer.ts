import { EventEmitter } from 'node:events';

/** One expo-audio player, after AudioPlayer.swift and BaseAudioPlayer.kt. */
export function createPlayer(system, app, session, sound, options) {
  const { updateInterval = 500, keepAudioSessionActive = false } = options;
  const events = new EventEmitter();
  const state = { isLoaded: false, isWanted: false, isAtEnd: false, isReleased: false };
  let cancelStep = () => {};

  function report(changes = {}) {
    const { playing } = player;
    const status = { playing, isLoaded: state.isLoaded, isBuffering: !state.isLoaded };
    const body = { ...status, didJustFinish: false, error: null, ...changes };
    app.after(0, () => events.emit('playbackStatusUpdate', body));
  }

  function onLoaded() {
    if (state.isReleased) return;
    if (app.takeFault('audio.load')) return report({ error: 'Source error' });
    state.isLoaded = true;
    report();
    startIfAble();
  }

  function startIfAble() {
    if (!state.isLoaded || !state.isWanted || state.isAtEnd || player.playing) return;
    if (app.takeFault('audio.start')) return;
    cancelStep();
    cancelStep = app.after(system.latencyMs('audio.start'), () => {
      player.playing = true;
      const isAudible = player.volume > 0 && system.mediaVolume > 0 && session.isAudible();
      if (isAudible && sound.name !== 'silence') system.hear(sound.name, 'audio');
      playOn(sound.lengthMs);
    });
  }

  function playOn(leftMs) {
    if (leftMs === 0) return player.loop ? playOn(sound.lengthMs) : finish();
    report();
    const stepMs = Math.min(leftMs, updateInterval);
    cancelStep = app.after(stepMs, () => playOn(leftMs - stepMs));
  }

  function halt() {
    const wasPlaying = player.playing;
    cancelStep();
    player.playing = false;
    state.isWanted = false;
    return wasPlaying;
  }

  function finish() {
    state.isAtEnd = true;
    session.onStopped({ wasPlaying: halt(), keepAudioSessionActive });
    report({ didJustFinish: true });
  }

  function assertNotReleased() {
    if (state.isReleased) throw new Error('Cannot use a shared object that was already released');
  }

  const player = {
    volume: 1,
    loop: false,
    playing: false,
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    play() {
      assertNotReleased();
      state.isWanted = session.onPlay();
      startIfAble();
    },
    pause() {
      assertNotReleased();
      const wasPlaying = halt();
      session.onStopped({ wasPlaying, keepAudioSessionActive });
      if (wasPlaying) report();
    },
    // The module forgets it, but it plays and polls on.
    remove() {
      assertNotReleased();
      session.players.delete(player);
    },
    release() {
      halt();
      state.isReleased = true;
      session.players.delete(player);
      events.removeAllListeners();
    },
    isReleased: () => state.isReleased,
  };

  session.players.add(player);
  app.after(system.latencyMs('audio.load'), onLoaded);
  return player;
}
