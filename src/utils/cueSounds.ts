import type { CueKind } from '../types/cues';

interface CueSound {
  /** The file in assets/sounds, without ".wav". Android resource names must be lowercase. */
  name: string;
  lengthMs: number;
}

export const CUE_SOUNDS: Record<CueKind, CueSound> = {
  threeMinutes: { name: 'three_whistles', lengthMs: 2400 },
  twoMinutes: { name: 'two_whistles', lengthMs: 1600 },
  oneMinute: { name: 'one_whistle', lengthMs: 1000 },
  countdown: { name: 'pips', lengthMs: 2200 },
  bell: { name: 'cowbell', lengthMs: 3000 },
  turnaround: { name: 'turnaround', lengthMs: 1000 },
  finish: { name: 'finish', lengthMs: 1400 },
  notStarted: { name: 'cowbell', lengthMs: 3000 },
  noGps: { name: 'no_gps', lengthMs: 2000 },
  gpsBack: { name: 'gps_back', lengthMs: 400 },
  behindPace: { name: 'behind_pace', lengthMs: 1800 },
  stoppedShort: { name: 'stopped_short', lengthMs: 1600 },
  missed: { name: 'missed', lengthMs: 2400 },
  trackingStopped: { name: 'tracking_stopped', lengthMs: 5000 },
};
