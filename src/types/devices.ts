import type { ComponentType } from 'react';
import type { Uploader } from './analytics';
import type { CompanionDevices } from './companions';
import type { BookedCueKind, PlayedCueKind } from './cues';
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

export interface Sounds {
  /** True on Android, which may silently mute a process that did not start tracking itself. */
  needsForegroundStart: boolean;
  /** Loads every sound ahead of its cue. Safe to repeat. */
  prepare: () => Promise<void>;
  /** Resolves once playback is confirmed. Rejects if it fails, or is stopped before it starts. */
  play: (kind: PlayedCueKind, volume: number) => Promise<void>;
  /** Silences a cue for good, also one that a phone call has paused. Safe after it has ended. */
  stop: (kind: PlayedCueKind) => void;
}

export interface Speech {
  say: (text: string, volume: number) => void;
}

export interface Haptics {
  pulse: (kind: PlayedCueKind) => Promise<void>;
}

export interface Notice {
  id: string;
  title: string;
  body: string;
}

export interface Booking extends Notice {
  kind: BookedCueKind;
  /** A whole second. */
  at: EpochMs;
}

export interface Notifications {
  /** True on iOS, whose triggers hold a local time with no zone. */
  firesByLocalTime: boolean;
  /** Replaces the pending booking with the same id. Calls take effect in the order made. */
  book: (booking: Booking) => Promise<void>;
  /** Cancels a pending booking. One that has rung stays on the screen. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Shows a notice now, with the system's own sound. */
  show: (notice: Notice) => Promise<void>;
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
  location: LocationSource;
  permissions: Permissions;
  sounds: Sounds;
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
