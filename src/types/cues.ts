export const TIMED_CUE_KINDS = [
  'threeMinutes',
  'twoMinutes',
  'oneMinute',
  'countdown',
  'bell',
] as const;

/** The cues that a notification can ring. */
export const BOOKED_CUE_KINDS = [...TIMED_CUE_KINDS, 'trackingStopped'] as const;

export type TimedCueKind = (typeof TIMED_CUE_KINDS)[number];
export type BookedCueKind = (typeof BOOKED_CUE_KINDS)[number];

/** The cues that the app itself plays. */
export type PlayedCueKind = TimedCueKind | 'turnaround' | 'finish' | 'stoppedShort' | 'missed';

export type CueKind = PlayedCueKind | BookedCueKind;
