import type { ComponentType } from 'react';
import type { Uploader } from './analytics';
import type { CompanionDevices } from './companions';
import type { NotifiedCueKind, PlayedCueKind } from './cues';
import type { RouteProps } from './map';
import type { PermissionStatus, SettingsPage } from './permissions';
import type { EpochMs, Fix } from './race';
import type { Unit } from './settings';
import type { Files, Sharing, Snapshots } from './sharing';

export type Cancel = () => void;

export interface Clock {
  now: () => EpochMs;
  /**
   * The app's only way to wait. Calls back once, with the screen off too, never before `at` and
   * never from inside this call. Many wake-ups may be pending.
   */
  wakeAt: (at: EpochMs, callback: () => void) => Cancel;
  /** How far the phone's local time is ahead of UTC at an instant. */
  utcOffsetMs: (at: EpochMs) => number;
}

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** For a database that is closed. After either call, the next open makes an empty one. */
export interface DatabaseFiles {
  setAside: () => Promise<void>;
  /** Also deletes those that were set aside. */
  deleteAll: () => Promise<void>;
}

export interface LocationListener {
  /** Resolves once the fixes are written, so that the system keeps the process until then. */
  onFixes: (fixes: Fix[]) => Promise<void>;
  onError: () => void;
}

export interface LocationSource {
  /** Called once, while the entry file loads. */
  listen: (listener: LocationListener) => void;
  /** Works only in the foreground. Safe to repeat. */
  start: () => Promise<void>;
  /** Safe when tracking is off. */
  stop: () => Promise<void>;
}

export interface Permissions {
  read: () => Promise<PermissionStatus>;
  /** Shows the system's questions: location, notifications, then background location. */
  request: () => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
}

/** One playing of one sound. */
export interface Sound {
  /** Resolves once playback is confirmed. Rejects if it fails, or is released before it starts. */
  play: (volume: number) => Promise<void>;
  /** Silences it for good, also if a phone call has paused it, and frees its player. */
  release: () => void;
}

export interface Sounds {
  /** True on Android, which may silently mute a process that did not start tracking itself. */
  needsForegroundStart: boolean;
  load: (kind: PlayedCueKind) => Sound;
  /** Comes before any sound or speech, and keeps other audio low until `restoreMusic`. */
  duckMusic: () => Promise<void>;
  restoreMusic: () => Promise<void>;
}

export interface Loudness {
  /** From 0 to 1. On iOS it is sure to be current only while a sound plays. */
  mediaVolume: () => number;
  /** Always false on iOS, which does not tell. */
  isRingerSilenced: () => boolean;
}

export interface Battery {
  /** The percentage is null when the phone does not know it. */
  read: () => Promise<{ percent: number | null; isCharging: boolean }>;
}

export interface Speech {
  /** Settles when the words have ended or failed. */
  say: (text: string, volume: number) => Promise<void>;
  stop: () => Promise<void>;
}

export interface Haptics {
  pulse: (kind: PlayedCueKind) => Promise<void>;
}

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** The cue whose sound it rings. With none, it has the system's own. */
  kind?: NotifiedCueKind;
}

export interface Booking extends Required<Notice> {
  /** A whole second. */
  at: EpochMs;
}

/** Two calls about one id can overtake each other, so the first should be awaited. */
export interface Notifications {
  /** True on iOS, whose triggers hold a local time with no zone. */
  firesByLocalTime: boolean;
  /** Replaces the pending booking with the same id. */
  book: (booking: Booking) => Promise<void>;
  /** Cancels a pending booking. One that has rung stays on the screen. */
  cancel: (id: string) => Promise<void>;
  pendingIds: () => Promise<string[]>;
  show: (notice: Notice) => Promise<void>;
  /** Takes notifications off the screen. Pending bookings stay. */
  dismiss: (ids: string[]) => Promise<void>;
  shownIds: () => Promise<string[]>;
}

export interface AppLifecycle {
  isInForeground: () => boolean;
  onForegroundChange: (listener: (inForeground: boolean) => void) => void;
  hideSplash: () => void;
}

export interface Toasts {
  show: (tone: 'success' | 'error', message: string) => void;
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before something that cannot be undone. */
  confirm: (question: Question) => Promise<boolean>;
}

export interface PhoneInfo {
  newId: () => string;
  /** The unit of the phone's region. */
  regionUnit: () => Unit;
  uses24HourClock: () => boolean;
  appVersion: string;
}

/** Everything that the phone does for the app. An entry hands these to `createServices`. */
export interface Devices extends CompanionDevices {
  clock: Clock;
  openDatabase: () => Promise<SqlConnection>;
  databaseFiles: DatabaseFiles;
  location: LocationSource;
  permissions: Permissions;
  sounds: Sounds;
  loudness: Loudness;
  battery: Battery;
  speech: Speech;
  haptics: Haptics;
  notifications: Notifications;
  lifecycle: AppLifecycle;
  toasts: Toasts;
  dialogs: Dialogs;
  phoneInfo: PhoneInfo;
  files: Files;
  sharing: Sharing;
  snapshots: Snapshots;
  /** Null in a build with no analytics address. */
  uploader: Uploader | null;
  /** Null where there is no map to draw on. */
  StreetMap: ComponentType<RouteProps> | null;
}
