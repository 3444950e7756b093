const DEFAULT_MODE = { playsInSilentMode: true, shouldPlayInBackground: false };

/** The app's audio focus, after expo-audio's AudioModule.kt with our patch. */
export function createAndroidSession(system, app, location) {
  const players = new Set();
  const playing = () => [...players].filter((player) => player.playing);
  let mode = DEFAULT_MODE;
  let isEnabled = true;
  let hasFocus = false;
  let gainsFocusAfterCall = false;
  let interrupted = [];

  app.events.on('callBegan', () => {
    gainsFocusAfterCall = hasFocus;
    interrupted = hasFocus ? playing() : [];
    hasFocus = false;
    for (const player of interrupted) player.pause();
  });
  app.events.on('callEnded', () => {
    hasFocus = gainsFocusAfterCall;
    for (const player of interrupted) if (hasFocus && players.has(player)) player.play();
  });

  function playsInBackground() {
    const isMuted = system.androidVersion >= 17 && !location.hasForegroundService();
    return mode.shouldPlayInBackground && !isMuted;
  }

  return {
    players,
    isDucking: () => hasFocus,
    isAudible: () => system.isInForeground || playsInBackground(),
    // The speech engine is another process, and takes no focus.
    carriesSpeech: () => true,
    onSpeak() {},
    onPlay() {
      if (!isEnabled || !(mode.playsInSilentMode || system.isRingerOn)) return false;
      if (mode.interruptionMode === 'mixWithOthers') return true;
      if (system.isOnCall) gainsFocusAfterCall = true;
      else hasFocus = true;
      return true;
    },
    onStopped({ wasPlaying }) {
      if (!wasPlaying || playing().length > 0) return;
      hasFocus = false;
      gainsFocusAfterCall = false;
    },
    setMode: (fields) => void (mode = { ...DEFAULT_MODE, ...fields }),
    setActive(shouldBeActive) {
      isEnabled = shouldBeActive;
      if (!isEnabled) playing().forEach((player) => player.pause());
    },
  };
}
