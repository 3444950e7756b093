const MS_PER_WORD = 350;

/** expo-speech, after SpeechModule.swift, and SpeechModule.kt as we patch it. Lines queue up. */
export function createSpeech(system, audio) {
  /** The lines that were heard to their end. */
  const spoken = [];

  function load(app) {
    const session = audio.session();
    const queue = [];
    let cancelWord = () => {};

    function begin() {
      const [{ text, options }] = queue;
      session.onSpeak();
      options.onStart?.();
      const line = { at: system.clock.now(), text, options, wasMusicDucked: true };
      sayWords(line, text.split(' ').length);
    }

    function sayWords(line, wordsLeft) {
      cancelWord = app.after(MS_PER_WORD, () => {
        if (!session.carriesSpeech()) return end('onStopped');
        line.wasMusicDucked &&= session.isDucking();
        if (wordsLeft > 1) return sayWords(line, wordsLeft - 1);
        if (system.mediaVolume > 0) spoken.push(line);
        end('onDone');
      });
    }

    function end(callback) {
      const { options } = queue.shift();
      if (queue.length > 0) begin();
      options[callback]?.();
    }

    const native = app.nativeCalls('speech', {
      speak(text, options = {}) {
        queue.push({ text, options });
        if (queue.length === 1) begin();
      },
      stop() {
        cancelWord();
        for (const { options } of queue.splice(0)) options.onStopped?.();
      },
    });

    return {
      speak: (text, options) => void native.speak(text, options),
      stop: native.stop,
    };
  }

  return { spoken, load };
}
