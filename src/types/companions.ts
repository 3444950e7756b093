import type { EpochMs, Position } from './race';

// The records here cross to Swift as JSON, and each has a struct of the same name there.

/** What the lock screen and the watch draw. */
export interface Face {
  /** The name of an SF Symbol. */
  symbol: string;
  /** 0xRRGGBB. */
  rgb: number;
  title: string;
  /** Takes the title's place in the compact Dynamic Island. */
  shortTitle: string;
  /** Names the countdown, or stands in for it. */
  caption: string;
  countdownTo: EpochMs | null;
  distance: string;
}

export interface Glance {
  current: Face;
  /** Takes over when the current countdown ends, with no help from the app. */
  afterBell: Face | null;
}

interface YardClockAttributes {
  raceId: string;
  startedAt: EpochMs;
}

export interface ShownActivity extends YardClockAttributes {
  id: string;
  /** False once iOS has ended it. It then stays on the lock screen, frozen, for hours. */
  isLive: boolean;
}

/** iOS's lock screen and Dynamic Island. */
export interface LiveActivities {
  kind: 'liveActivity';
  /** Includes those that an earlier process started. */
  list: () => Promise<ShownActivity[]>;
  /** Works only in the foreground. */
  start: (attributes: YardClockAttributes, glance: Glance) => Promise<void>;
  update: (id: string, glance: Glance) => Promise<void>;
  end: (id: string) => Promise<void>;
}

/** Android's lock screen. */
export interface OngoingNotification {
  kind: 'notification';
  /** Replaces the one on show. The system removes it after `forMs`. */
  show: (face: Face, forMs: number) => Promise<void>;
  /** Safe when none is on show. */
  hide: () => Promise<void>;
}

export type LockScreen = LiveActivities | OngoingNotification;

/** The watch plays each id once, and only between these two instants. */
export interface WristTap {
  id: string;
  kind: 'bell' | 'finish' | 'missed';
  at: EpochMs;
  staleAt: EpochMs;
}

/** The words that ask for a workout session, without which a watch taps only while raised. */
interface WristDownOffer {
  explanation: string;
  startLabel: string;
  stopLabel: string;
  failure: string;
}

/** The watch's whole state, so that only the latest one matters. */
export interface WristUpdate {
  /** Updates can overtake each other. Those of one launch are ordered by `sequence`. */
  launchedAt: EpochMs;
  sequence: number;
  /** Null with no race. */
  glance: Glance | null;
  taps: WristTap[];
  offer: WristDownOffer | null;
  /** When the watch ends its workout session, unless a later update moves this. */
  awakeUntil: EpochMs;
}

export interface Watch {
  /** Out of reach, the latest update is kept and delivered on reconnect. */
  send: (update: WristUpdate) => Promise<void>;
}

/** Health replaces a record that has the same id and a lower version. */
interface SyncMark {
  id: string;
  version: number;
}

export interface WorkoutOutline {
  sync: SyncMark;
  routeSync: SyncMark;
  startAt: EpochMs;
  endAt: EpochMs;
}

export interface WorkoutEvent {
  kind: 'segment' | 'pause' | 'resume';
  startAt: EpochMs;
  endAt: EpochMs;
}

export interface WorkoutPoint extends Position {
  t: EpochMs;
  accuracyM: number;
  altitudeM: number;
  /** Negative marks the altitude as unknown. */
  altitudeAccuracyM: number;
}

export interface WorkoutYard {
  sync: SyncMark;
  startAt: EpochMs;
  stopAt: EpochMs;
  distanceM: number;
  events: WorkoutEvent[];
  route: WorkoutPoint[];
}

/** Writes one running workout at a time: begin, add each yard, then finish or discard. */
export interface Health {
  isAvailable: boolean;
  /** Resolves to whether workouts, routes and distance may all be written. */
  requestAccess: () => Promise<boolean>;
  begin: (outline: WorkoutOutline) => Promise<void>;
  addYard: (yard: WorkoutYard) => Promise<void>;
  finish: () => Promise<void>;
  /** Safe when no workout has begun. */
  discard: () => Promise<void>;
}

export interface CompanionDevices {
  lockScreen: LockScreen;
  watch: Watch;
  health: Health;
}
