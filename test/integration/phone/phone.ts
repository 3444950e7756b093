import { createAudio } from '../doubles/audio';
import { createBattery } from '../doubles/battery';
import { createFileSystem } from '../doubles/fileSystem';
import { createHaptics } from '../doubles/haptics';
import { createHealthWorkout } from '../doubles/healthWorkout';
import { IDLE_LIBRARIES } from '../doubles/idleLibraries';
import { createLocation } from '../doubles/location';
import { createLoudness } from '../doubles/loudness';
import { createNotifee } from '../doubles/notifee';
import { createRaceActivity } from '../doubles/raceActivity';
import { createReactNative } from '../doubles/reactNative';
import { createSharing } from '../doubles/sharing';
import { SOUND_MODULES } from '../doubles/soundFiles';
import { createSpeech } from '../doubles/speech';
import { createSqlite } from '../doubles/sqlite';
import { createTaskManager } from '../doubles/taskManager';
import { loadWakeUp } from '../doubles/wakeUp';
import { createWatchLink } from '../doubles/watchLink';
import { createRuntime } from './runtime';

const BACKGROUND_LAUNCH_MS = { ios: 2500, android: 500 };

/** The real adapters and services, over a double of each library. The doubles outlive the app. */
export function createPhone(system, runner) {
  const tasks = createTaskManager(system, launchIfDead);
  const location = createLocation(system, runner, tasks);
  const reactNative = createReactNative(system, location);
  const audio = createAudio(system, location);
  const notifee = createNotifee(system, launchIfDead);
  const files = createFileSystem();
  const doubles = {
    location,
    reactNative,
    audio,
    notifee,
    files,
    speech: createSpeech(system, audio),
    haptics: createHaptics(system, reactNative),
    battery: createBattery(system),
    sqlite: createSqlite(),
    sharing: createSharing(files),
    loudness: createLoudness(system, notifee),
    activities: createRaceActivity(system),
    watch: createWatchLink(),
    health: createHealthWorkout(system),
  };

  function localModules(app) {
    const loudness = { Loudness: doubles.loudness.load() };
    if (!system.isIos) return { ...loudness, WakeUp: loadWakeUp(app) };
    return {
      ...loudness,
      RaceActivity: doubles.activities.load(app),
      WatchLink: doubles.watch.load(app),
      HealthWorkout: doubles.health.load(app),
    };
  }

  function libraries(app) {
    const local = localModules(app);
    return {
      ...IDLE_LIBRARIES,
      ...SOUND_MODULES,
      'react-native': reactNative.load(app, { NotifeeApiModule: notifee.load(app) }),
      expo: {
        requireOptionalNativeModule: (name) => local[name] ?? null,
        requireNativeModule(name) {
          if (!local[name]) throw new Error(`Cannot find native module '${name}'`);
          return local[name];
        },
      },
      'expo-audio': audio.load(app),
      'expo-battery': doubles.battery.load(app),
      'expo-file-system': files.load(),
      'expo-haptics': doubles.haptics.load(app),
      'expo-location': location.load(app),
      'expo-sharing': doubles.sharing.load(app),
      'expo-speech': doubles.speech.load(app),
      'expo-sqlite': doubles.sqlite.load(app),
      'expo-task-manager': tasks.load(app),
    };
  }

  /** Does what index.tsx does, with every module loaded afresh. */
  function launch() {
    system.app = createRuntime(system);
    phone.launches++;
    jest.resetModules();
    for (const [name, library] of Object.entries(libraries(system.app))) {
      jest.doMock(name, () => library);
    }
    const { createPhoneDevices } = jest.requireActual('../../../src/devices/phoneDevices');
    const { createServices } = jest.requireActual('../../../src/services/createServices');
    phone.services = createServices(createPhoneDevices());
  }

  function launchIfDead() {
    if (system.app) return;
    system.after(BACKGROUND_LAUNCH_MS[system.platform], () => system.app || launch());
  }

  const tellApp = (event) => system.app?.events.emit(event);

  const phone = {
    ...doubles,
    services: null,
    launches: 0,

    open() {
      system.isInForeground = true;
      if (!system.app) launch();
      system.app.hasScreen = true;
      tellApp('foreground');
    },
    lock() {
      system.isInForeground = false;
      tellApp('background');
    },
    /** A crash, or the system's need of memory. Fixes can start the app again. */
    kill() {
      system.isInForeground = false;
      system.app?.end();
      location.onProcessDied();
    },
    /** Android ends only the screen of an app that has a foreground service. */
    swipeFromRecents() {
      phone.lock();
      system.app.hasScreen = false;
      if (!location.outlivesItsScreen()) phone.kill();
    },
    answerCall() {
      system.isOnCall = true;
      tellApp('callBegan');
    },
    hangUp() {
      system.isOnCall = false;
      tellApp('callEnded');
    },
    dropEarbud: () => tellApp('earbudDropped'),
  };
  return phone;
}
