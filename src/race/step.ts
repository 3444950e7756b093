import type { TrackPoint, Yard } from '../types/race';
import type { Cue } from './cues';
import type { LiveRace } from './liveRace';

/** A race's next state, with what it leaves to store and to play. */
export interface Step {
  live: LiveRace;
  doneYards: Yard[];
  points: TrackPoint[];
  cues: Cue[];
}

export function stepTo(live: LiveRace): Step {
  return { live, doneYards: [], points: [], cues: [] };
}
