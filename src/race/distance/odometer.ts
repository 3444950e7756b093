import type { Yard } from '../../types/race';
import type { DatedFix } from './fixClock';
import { accuracyOf, isRunnable } from './fixQuality';
import { metresBetween } from './geodesic';
import { NO_PACE, paceAfter, type Pace } from './pace';
import { pathAfter, pathFrom, type Path } from './path';
import { receiverAfter, receiverFrom, type Receiver } from './receiver';
import { movingSecUntil, stopsAfter, stopsFrom, type Stops } from './stops';

const LATE_START_MS = 3000;
const SETTING_OFF_MPS = 1;
/** Kept free for the rest's position, since only a later fix shows that the yard starts there. */
const CHAIR_SEQUENCE = 0;

/** What measuring one yard must remember. The distance itself is the yard's. */
export interface Odometer {
  nextSequence: number;
  /** Null until the yard has a start. */
  track: Track | null;
}

interface Track {
  /** The yard's first position. */
  origin: Pick<DatedFix, 'lat' | 'lon' | 'accuracyM' | 'steadyMs'>;
  /** No position came before it, and nothing has counted since. */
  isSettling: boolean;
  receiver: Receiver;
  stops: Stops;
  path: Path;
  pace: Pace;
}

interface YardSoFar extends Pick<Yard, 'startAt' | 'distanceM'> {
  toGoM: number;
  /** Where the runner was before this fix, if that is known. */
  cameFrom: DatedFix | null;
}

interface Measurement {
  track: Track;
  addedM: number;
  accepted: DatedFix[];
  /** An earlier start that is no longer accepted. */
  replaced?: DatedFix;
}

export const ODOMETER_AT_BELL: Odometer = { nextSequence: CHAIR_SEQUENCE + 1, track: null };

/** Takes in a trusted fix of a running yard. */
export function measureFix({ track }: Odometer, fix: DatedFix, yard: YardSoFar): Measurement {
  if (!track) return startYard(fix, yard);
  if (track.isSettling && isSharperStart(track, fix)) {
    const restarted = { ...trackFrom(fix), origin: track.origin, isSettling: true };
    return { track: restarted, addedM: 0, accepted: [fix], replaced: track.path.end };
  }
  return moveOn(track, fix, yard);
}

/** A gap across the bell counts like any other: as a straight line, here from the chair. */
function startYard(fix: DatedFix, yard: YardSoFar): Measurement {
  const lateMs = fix.t - yard.startAt;
  const atBell = { t: yard.startAt, steadyMs: fix.steadyMs - lateMs, sequence: CHAIR_SEQUENCE };
  const chair = yard.cameFrom && { ...yard.cameFrom, ...atBell };
  if (!chair || lateMs <= LATE_START_MS || !isRunnable(chair, fix)) {
    return { track: { ...trackFrom(fix), isSettling: !chair }, addedM: 0, accepted: [fix] };
  }
  const measured = moveOn(trackFrom(chair), fix, yard);
  return { ...measured, accepted: [chair, ...measured.accepted] };
}

/** A receiver that is still settling slides across its error circle while the runner stands. */
function isSharperStart({ origin, path }: Track, fix: DatedFix): boolean {
  return (
    (fix.speedMps ?? 0) < SETTING_OFF_MPS &&
    accuracyOf(fix) < accuracyOf(path.end) &&
    metresBetween(origin, fix) <= accuracyOf(origin) + accuracyOf(fix)
  );
}

function trackFrom(start: DatedFix): Track {
  const { lat, lon, accuracyM, steadyMs } = start;
  return {
    origin: { lat, lon, accuracyM, steadyMs },
    isSettling: false,
    receiver: receiverFrom(start),
    stops: stopsFrom(start),
    path: pathFrom(start),
    pace: NO_PACE,
  };
}

function moveOn(track: Track, fix: DatedFix, { distanceM, toGoM }: YardSoFar): Measurement {
  const receiver = receiverAfter(track.receiver, fix);
  const stops = stopsAfter(track.stops, receiver);
  const isStopped = stops.state === 'stopped';
  const { path, accepted, addedM } = pathAfter(track.path, { receiver, isStopped, toGoM });

  let pace = isStopped ? { ...track.pace, splits: [] } : track.pace;
  if (addedM > 0) {
    const split = { steadyMs: fix.steadyMs, distanceM: distanceM + addedM };
    pace = paceAfter(pace, split, movingSecUntil(stops, fix));
  }
  const isSettling = track.isSettling && addedM === 0;
  return { track: { ...track, isSettling, receiver, stops, path, pace }, addedM, accepted };
}
