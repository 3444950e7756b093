export const TIMED_CUE_KINDS = [
  'threeMinutes',
  'twoMinutes',
  'oneMinute',
  'countdown',
  'bell',
] as const;

export const ALERT_CUE_KINDS = ['notStarted', 'noGps', 'behindPace', 'stoppedShort'] as const;

/** The cues that a notification can ring. */
export const NOTIFIED_CUE_KINDS = [
  ...TIMED_CUE_KINDS,
  ...ALERT_CUE_KINDS,
  'trackingStopped',
] as const;

export type TimedCueKind = (typeof TIMED_CUE_KINDS)[number];
export type AlertCueKind = (typeof ALERT_CUE_KINDS)[number];
export type NotifiedCueKind = (typeof NOTIFIED_CUE_KINDS)[number];

/** The cues that the app itself plays. */
export type PlayedCueKind =
  TimedCueKind | AlertCueKind | 'turnaround' | 'finish' | 'missed' | 'gpsBack';

export type CueKind = PlayedCueKind | NotifiedCueKind;
