import { randomUUID } from 'node:crypto';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { ALL_GRANTED, createStandInPermissions } from '../../dev/standIns/standInPermissions';
import { createStandInUploader } from '../../dev/standIns/standInUploader';
import { createServices, type Services } from '../../src/services/createServices';
import type { QueuedEvent } from '../../src/types/analytics';
import type { CueKind } from '../../src/types/cues';
import type { Clock, Devices } from '../../src/types/devices';
import type { SettingsPage } from '../../src/types/permissions';
import type { EpochMs, Fix } from '../../src/types/race';
import type { Unit } from '../../src/types/settings';
import { createFakeAudio } from './fakeAudio';
import { createFakeCompanions } from './fakeCompanions';
import { createFakeDisk } from './fakeDisk';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeProcess, type FakeProcess } from './fakeProcess';
import { settle } from './nodeClock';

export interface HeardCue {
  at: EpochMs;
  kind: CueKind;
  by: 'audio' | 'notification';
}

interface PhoneOptions {
  clock: Pick<Clock, 'now' | 'wakeAt'>;
  /** With none, the database is in memory. */
  databaseFile?: string;
  platform?: 'ios' | 'android';
  utcOffsetMs?: Clock['utcOffsetMs'];
  regionUnit?: Unit;
}

interface LaunchOptions {
  inForeground?: boolean;
  /** Replaces some devices for this launch. */
  devices?: Partial<Devices>;
}

export interface RunningApp {
  services: Services;
  devices: Devices;
  process: FakeProcess;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** A phone of recording fakes. Its database and booked notifications outlive the app. */
export function createFakePhone(options: PhoneOptions) {
  const { platform = 'android', regionUnit = 'km' } = options;
  const disk = createFakeDisk(options.databaseFile);
  let utcOffsetMs = options.utcOffsetMs ?? (() => 0);
  const clock: Clock = { ...options.clock, utcOffsetMs: (at) => utcOffsetMs(at) };
  let process: FakeProcess | undefined;

  const state = {
    permissions: { ...ALL_GRANTED },
    isTracking: false,
    confirms: true,
    battery: { percent: 100, isCharging: false },
  };
  const log = {
    heard: [] as HeardCue[],
    spoken: [] as { at: EpochMs; text: string }[],
    felt: [] as CueKind[],
    toasts: [] as string[],
    questions: [] as string[],
    settingsPages: [] as SettingsPage[],
    shared: [] as { name: string; mimeType: string; bytes: Buffer }[],
    uploaded: [] as QueuedEvent[],
  };
  const hear = (kind: CueKind, by: HeardCue['by']) =>
    void log.heard.push({ at: clock.now(), kind, by });
  const notifications = createFakeNotifications(clock, platform === 'ios', ({ kind }) => {
    if (kind) hear(kind, 'notification');
  });
  const audio = createFakeAudio({
    needsForegroundStart: platform === 'android',
    onSound: (kind) => hear(kind, 'audio'),
    onWords: (text) => log.spoken.push({ at: clock.now(), text }),
  });
  const companions = createFakeCompanions({ hasHealth: platform === 'ios' });
  const files = createMemoryFiles();

  function devicesOf({ clock, lifecycle, locationListeners }: FakeProcess): Devices {
    return {
      clock,
      lifecycle,
      openDatabase: async () => disk.open(),
      databaseFiles: disk.files,
      location: {
        listen: (listener) => void locationListeners.push(listener),
        start: async () => void (state.isTracking = true),
        stop: async () => void (state.isTracking = false),
      },
      permissions: createStandInPermissions(
        { get: () => state.permissions, set: (status) => (state.permissions = status) },
        (page) => log.settingsPages.push(page),
      ),
      ...audio.devices,
      battery: { read: async () => state.battery },
      haptics: { pulse: async (kind) => void log.felt.push(kind) },
      notifications: notifications.device,
      toasts: { show: (_tone, message) => void log.toasts.push(message) },
      dialogs: {
        async confirm({ title }) {
          log.questions.push(title);
          return state.confirms;
        },
      },
      files: files.device,
      sharing: {
        async share(name, mimeType) {
          log.shared.push({ name, mimeType, bytes: Buffer.concat(files.contents.get(name) ?? []) });
        },
      },
      snapshots: { capturePng: async () => Buffer.from('a picture') },
      uploader: createStandInUploader((event) => log.uploaded.push(event)),
      StreetMap: null,
      ...companions.devices,
      phoneInfo: {
        newId: randomUUID,
        regionUnit: () => regionUnit,
        uses24HourClock: () => true,
        appVersion: '1.0.0',
      },
    };
  }

  return {
    state,
    log,
    audio: audio.state,
    notifications,
    companions,
    files,
    get sql() {
      return disk.open();
    },
    async launch({ inForeground = true, ...launch }: LaunchOptions = {}): Promise<RunningApp> {
      process = createFakeProcess(clock, inForeground);
      const devices = { ...devicesOf(process), ...launch.devices };
      const app = { services: createServices(devices), devices, process };
      await settle();
      return app;
    },
    kill: () => process?.kill(),
    /** Fixes are lost if the app is dead or tracking is off. */
    async deliver(fixes: Fix[]): Promise<void> {
      if (!state.isTracking) return;
      for (const listener of process?.locationListeners ?? []) await listener.onFixes(fixes);
    },
    async failLocation(): Promise<void> {
      for (const listener of process?.locationListeners ?? []) listener.onError();
      await settle();
    },
    changeZone(offsetMs: number) {
      utcOffsetMs = () => offsetMs;
      notifications.followZoneChange();
    },
  };
}
