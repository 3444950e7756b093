import type { Unit } from './settings';

/** Milliseconds since 1970 UTC. Every instant in the app is one, so no time zone moves a bell. */
export type EpochMs = number;

export type CourseType = 'loop' | 'outAndBack';

export interface Format {
  id: string;
  name: string;
  yardDistanceM: number;
  /** What the form showed the distance in. Formats from version 1 have none. */
  unit?: Unit;
  intervalSec: number;
  courseType: CourseType;
  isDefault: boolean;
}

type EndReason = 'missedCutoff' | 'quit';

export interface Race {
  id: string;
  formatSnapshot: Format;
  firstBellAt: EpochMs;
  /** How far local time was ahead of UTC at the first bell. It dates the run wherever it is opened. */
  utcOffsetMs: number;
  state: 'corral' | 'running' | 'finished' | 'quit';
  endedAt: EpochMs | null;
  endReason: EndReason | null;
  yardsCompleted: number;
  totalDistanceM: number;
  healthSavedAt: EpochMs | null;
}

/** A race that has ended. */
export interface Run extends Race {
  endedAt: EpochMs;
  endReason: EndReason;
}

export interface Yard {
  raceId: string;
  /** Starts at 1. */
  index: number;
  startAt: EpochMs;
  cutoffAt: EpochMs;
  finishedAt: EpochMs | null;
  distanceM: number;
  turnaroundPrompted: boolean;
  status: 'active' | 'done' | 'missed';
}

export interface Position {
  lat: number;
  lon: number;
}

/** One GPS reading. What the phone did not know is null. */
export interface Fix extends Position {
  t: EpochMs;
  accuracyM: number | null;
  /** Android reports 0 both for "standing" and for "unknown". */
  speedMps: number | null;
  altitudeM: number | null;
}

/** A fix of a running yard, as stored. The yard's distance is measured along the accepted ones. */
export interface TrackPoint extends Fix {
  yardIndex: number;
  /** The point's place in its yard, counted from 0. */
  sequence: number;
  accepted: boolean;
}

/** What a map or an export needs of an accepted point. */
export type RoutePoint = Pick<TrackPoint, 't' | 'lat' | 'lon' | 'altitudeM'>;
