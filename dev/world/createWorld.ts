import { createStore } from 'zustand';
import { phoneInfo } from '../../src/devices/phoneInfo';
import { toasts } from '../../src/devices/toasts';
import { timedCuesAfter } from '../../src/race/schedule';
import { createServices, type Services } from '../../src/services/createServices';
import type { Devices } from '../../src/types/devices';
import type { PermissionStatus } from '../../src/types/permissions';
import { createFakeCompanions } from '../../test/fakes/fakeCompanions';
import { createFakeNotifications } from '../../test/fakes/fakeNotifications';
import { createFakeProcess, type FakeProcess } from '../../test/fakes/fakeProcess';
import { createStandInPermissions } from '../standIns/standInPermissions';
import { createStandInUploader } from '../standIns/standInUploader';
import { controls } from './controls';
import { devDatabaseFiles, openDevDatabase } from './devDatabase';
import { devDialogs } from './devDialogs';
import { devSharing } from './devSharing';
import { createDevSounds } from './devSounds';
import { createReplayedGps } from './replayedGps';
import { report } from './reports';
import { saveSampleHistory } from './sampleHistory';
import { createWorldClock } from './worldClock';

const SKIP_STOPS_BEFORE_MS = 5000;

export type World = ReturnType<typeof createWorld>;

/** A stand-in phone and its runner. The app is launched and killed inside it. */
export function createWorld() {
  const running = createStore<{ services: Services; process: FakeProcess } | null>(() => null);
  const clock = createWorldClock(async () => lastWrite);
  let isTracking = false;
  let isSkipping = false;
  let lastWrite: Promise<void> | undefined;

  const notifications = createFakeNotifications(clock, false, ({ title }) =>
    report('Notification', title),
  );
  const companions = createFakeCompanions({ hasHealth: true, onReceive: report });
  const gps = createReplayedGps(clock, (fix) => {
    if (!isTracking || controls.getState().permissions.location !== 'granted') return;
    const listener = running.getState()?.process.locationListeners[0];
    if (listener) lastWrite = listener.onFixes([fix]);
  });

  function devicesOf(process: FakeProcess): Devices {
    return {
      clock: process.clock,
      lifecycle: process.lifecycle,
      async openDatabase() {
        // A fast clock leaves a backlog of writes, which a phone would have made before it died.
        await lastWrite;
        return openDevDatabase();
      },
      databaseFiles: devDatabaseFiles,
      location: {
        listen: (listener) => void process.locationListeners.push(listener),
        start: async () => void (isTracking = true),
        stop: async () => void (isTracking = false),
      },
      permissions: createStandInPermissions(
        {
          get: () => controls.getState().permissions,
          set: (permissions) => controls.setState({ permissions }),
        },
        (page) => report('Settings', `would open the ${page} page; use the buttons above`),
      ),
      sounds: createDevSounds(() => isSkipping),
      loudness: {
        mediaVolume: () => (controls.getState().isMuted ? 0 : 1),
        isRingerSilenced: () => controls.getState().isMuted,
      },
      battery: {
        read: async () => ({
          percent: controls.getState().isBatteryLow ? 24 : 90,
          isCharging: false,
        }),
      },
      speech: { say: async (text) => report('Voice', text), stop: async () => {} },
      haptics: { pulse: async (kind) => report('Haptic', kind) },
      notifications: notifications.device,
      dialogs: devDialogs,
      toasts,
      phoneInfo,
      uploader: createStandInUploader(({ event }) => report('Analytics', JSON.stringify(event))),
      StreetMap: null,
      ...devSharing,
      ...companions.devices,
    };
  }

  function setForeground(inForeground: boolean): void {
    running.getState()?.process.setForeground(inForeground);
  }

  function launch(): Services {
    const process = createFakeProcess(clock, true);
    const services = createServices(devicesOf(process));
    services.stores.race.subscribe(({ live }) => live && gps.follow(live.race));
    running.setState({ services, process });
    return services;
  }

  function forceQuit(): void {
    running.getState()?.process.kill();
    running.setState(null);
  }

  return {
    running,
    launch,
    forceQuit,
    /** The app is closed meanwhile, so that it neither shares a transaction nor misses the runs. */
    async addSampleRuns(): Promise<void> {
      forceQuit();
      await lastWrite;
      await saveSampleHistory(await openDevDatabase(), clock.now()).finally(launch);
    },
    /** As if the runner went to the system's settings and came back. */
    changePermissions(changes: Partial<PermissionStatus>): void {
      setForeground(false);
      controls.setState(({ permissions }) => ({ permissions: { ...permissions, ...changes } }));
      setForeground(true);
    },
    /** Lives through the time until just before the next bell, with the phone in a pocket. */
    async skipToBell(): Promise<void> {
      const race = running.getState()?.services.stores.race.getState().live?.race;
      const bell = race && timedCuesAfter(race, clock.now()).find(({ kind }) => kind === 'bell');
      if (!bell || isSkipping) return;
      isSkipping = true;
      setForeground(false);
      await clock.skipTo(bell.at - SKIP_STOPS_BEFORE_MS);
      setForeground(true);
      isSkipping = false;
    },
  };
}
