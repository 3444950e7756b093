import { createAndroidSession } from './audioOnAndroid';
import { createIosSession } from './audioOnIos';
import { createPlayer } from './audioPlayer';

/** expo-audio, on a phone that plays the runner's music too. */
export function createAudio(system, location) {
  const createSession = system.isIos ? createIosSession : createAndroidSession;
  let session;
  let players = [];

  return {
    session: () => session,
    isMusicDucked: () => Boolean(system.app) && session.isDucking(),
    playerCount: () => players.filter((player) => !player.isReleased()).length,
    load(app) {
      session = createSession(system, app, location);
      players = [];
      return {
        ...app.nativeCalls('audio', {
          setAudioModeAsync: session.setMode,
          setIsAudioActiveAsync: session.setActive,
        }),
        createAudioPlayer(sound, options = {}) {
          players.push(createPlayer(system, app, session, sound, options));
          return players.at(-1);
        },
      };
    },
  };
}
