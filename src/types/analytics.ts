import type { CourseType, EpochMs, Race } from './race';

/** No event holds a coordinate or anything that the runner typed as text. */
export type UsageEvent =
  | { name: 'raceStarted'; yardDistanceM: number; intervalSec: number; courseType: CourseType }
  | { name: 'raceEnded'; yardsCompleted: number; endReason: Race['endReason'] }
  | { name: 'runShared'; kind: 'gpx' | 'fit' | 'png' };

export interface QueuedEvent {
  /** Rises and is never reused, so a receiver can drop an event that is sent twice. */
  id: number;
  installId: string;
  at: EpochMs;
  event: UsageEvent;
}

export interface Uploader {
  /** Rejects unless the events were accepted. */
  upload: (events: QueuedEvent[]) => Promise<void>;
}
