const DEFAULT_MODE = {
  playsInSilentMode: false,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
};
const CLOSES_AFTER_MS = 100;

/** The app's audio session, after expo-audio's AudioModule.swift. */
export function createIosSession(system, app) {
  const players = new Set();
  const playing = () => [...players].filter((player) => player.playing);
  const pauseAll = () => playing().forEach((player) => player.pause());
  let mode = DEFAULT_MODE;
  let isActive = false;
  let interrupted = [];

  function activate() {
    const interruptsOthers = mode.interruptionMode === 'doNotMix' && !system.isInForeground;
    if (system.isOnCall || interruptsOthers) throw new Error('Session activation failed');
    isActive = true;
  }

  app.events.on('earbudDropped', pauseAll);
  app.events.on('callBegan', () => {
    interrupted = playing();
    pauseAll();
    isActive = false;
  });
  app.events.on('callEnded', () => {
    isActive = true;
    if (mode.interruptionMode === 'duckOthers') return;
    for (const player of interrupted) if (players.has(player)) player.play();
  });

  return {
    players,
    isDucking: () => isActive && mode.interruptionMode === 'duckOthers',
    isAudible: () =>
      (mode.playsInSilentMode || (system.isRingerOn && system.isInForeground)) &&
      (mode.shouldPlayInBackground || system.isInForeground),
    carriesSpeech: () => isActive,
    onSpeak: () => void (isActive = !system.isOnCall),
    onPlay() {
      activate();
      return true;
    },
    onStopped({ keepAudioSessionActive }) {
      if (keepAudioSessionActive) return;
      app.after(CLOSES_AFTER_MS, () => (isActive &&= playing().length > 0));
    },
    setMode: (fields) => void (mode = { ...DEFAULT_MODE, ...fields }),
    setActive(shouldBeActive) {
      if (shouldBeActive) return activate();
      pauseAll();
      isActive = false;
    },
  };
}
