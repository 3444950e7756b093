import type { EpochMs, Fix, TrackPoint } from '../../types/race';
import { accuracyOf, isGap, isReachable, isUsable } from './fixQuality';
import { metresBetween } from './geodesic';
import { hasHeldOut, isWrongStart, jumpAfter, type Jump } from './jumps';
import { trackAfter, trackFrom, type Track } from './track';

/** What measuring one yard must remember. It is stored as JSON with every fix. */
export interface Odometer {
  distanceM: number;
  pointCount: number;
  /** The first accepted point, while it can still be replaced: until something is counted. */
  start: TrackPoint | null;
  /** Null until the yard has a start. */
  track: Track | null;
  jump: Jump | null;
}

export interface YardToMeasure {
  index: number;
  startAt: EpochMs;
  yardDistanceM: number;
  restFix: Fix | null;
}

export interface Measurement {
  odometer: Odometer;
  /** The points to store. One with the sequence of a stored point replaces it. */
  points: TrackPoint[];
}

export const ODOMETER_AT_BELL: Odometer = {
  distanceM: 0,
  pointCount: 0,
  start: null,
  track: null,
  jump: null,
};

export function measureFix(odometer: Odometer, fix: Fix, yard: YardToMeasure): Measurement {
  const bridged = bridgeGapAtBell(odometer, fix, yard);
  const point = toPoint(fix, yard, bridged.odometer.pointCount);
  const numbered = { ...bridged.odometer, pointCount: point.sequence + 1 };
  const measured = measurePoint(numbered, point, yard);
  return {
    odometer: measured.odometer,
    points: lastOfEach([...bridged.points, point, ...measured.points]),
  };
}

/** A gap across the bell counts like any other: as a straight line, here from the chair. */
function bridgeGapAtBell(odometer: Odometer, fix: Fix, yard: YardToMeasure): Measurement {
  const endsGap = !odometer.track && isUsable(fix) && isGap({ t: yard.startAt }, fix);
  if (!endsGap || !yard.restFix) return { odometer, points: [] };

  const start = toPoint({ ...yard.restFix, t: yard.startAt }, yard, odometer.pointCount);
  return startAt({ ...odometer, pointCount: start.sequence + 1 }, start);
}

function measurePoint(before: Odometer, point: TrackPoint, yard: YardToMeasure): Measurement {
  const previous = before.jump?.latest ?? before.track?.lastSeen;
  if (!isUsable(point) || (previous && point.t <= previous.t))
    return { odometer: before, points: [] };

  const lastSeen = before.track?.lastSeen ?? yard.restFix;
  if (!lastSeen) return startAt(before, point);

  const jump = jumpAfter(before.jump, lastSeen, point);
  if (jump && before.distanceM === 0 && isWrongStart(jump, lastSeen)) {
    const restarted = startAt(before, jump.first);
    const { odometer, points } = believe(restarted.odometer, point, yard);
    return { odometer, points: [...restarted.points, ...points] };
  }

  const isBelieved = isReachable(lastSeen, point) && (!jump || hasHeldOut(jump, lastSeen));
  return isBelieved ? believe(before, point, yard) : { odometer: { ...before, jump }, points: [] };
}

/** Takes it that the runner is where the point says. */
function believe(before: Odometer, point: TrackPoint, yard: YardToMeasure): Measurement {
  const odometer = { ...before, jump: null };
  if (!odometer.track) return startAt(odometer, point);
  if (isSharperStart(odometer.track, point)) return startAt(odometer, point, odometer.track.origin);

  const { track, accepted } = trackAfter(odometer.track, point, yard.yardDistanceM);
  const start = track.distanceM === 0 ? odometer.start : null;
  return {
    odometer: { ...odometer, distanceM: track.distanceM, start, track },
    points: accepted.map((each) => ({ ...each, accepted: true })),
  };
}

/** A receiver that is still settling slides across its error circle while the runner stands. */
function isSharperStart({ distanceM, origin, tip }: Track, fix: Fix): boolean {
  return (
    distanceM === 0 &&
    accuracyOf(fix) < tip.accuracyM &&
    metresBetween(origin, fix) <= origin.accuracyM + accuracyOf(fix)
  );
}

function startAt(odometer: Odometer, start: TrackPoint, origin?: Track['origin']): Measurement {
  const replaced = odometer.start ? [{ ...odometer.start, accepted: false }] : [];
  return {
    odometer: { ...odometer, start, track: trackFrom(start, origin) },
    points: [...replaced, { ...start, accepted: true }],
  };
}

function toPoint(fix: Fix, yard: YardToMeasure, sequence: number): TrackPoint {
  return {
    t: fix.t,
    lat: fix.lat,
    lon: fix.lon,
    accuracyM: finiteOrNull(fix.accuracyM),
    speedMps: finiteOrNull(fix.speedMps),
    altitudeM: finiteOrNull(fix.altitudeM),
    yardIndex: yard.index,
    sequence,
    accepted: false,
  };
}

// JSON has no NaN or Infinity, and a resumed yard must measure exactly as an unbroken one.
function finiteOrNull(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

function lastOfEach(points: TrackPoint[]): TrackPoint[] {
  const bySequence = new Map(points.map((point) => [point.sequence, point]));
  return [...bySequence.values()].sort((a, b) => a.sequence - b.sequence);
}
