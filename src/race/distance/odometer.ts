import type { EpochMs, Fix, TrackPoint } from '../../types/race';
import { isUsable } from './fixQuality';
import { GAP_SEC, judgeFix, type Jump } from './jumps';
import { trackAfter, trackFrom, type Track } from './track';

/** What measuring one yard must remember. It is stored as JSON with every fix. */
export interface Odometer {
  distanceM: number;
  pointCount: number;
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

export const ODOMETER_AT_BELL: Odometer = { distanceM: 0, pointCount: 0, track: null, jump: null };

export function measureFix(odometer: Odometer, fix: Fix, yard: YardToMeasure): Measurement {
  const started = startFromRest(odometer, fix, yard);
  const point = toPoint(fix, yard, started.odometer.pointCount);
  const counted = { ...started.odometer, pointCount: point.sequence + 1 };
  const measured = measurePoint(counted, point, yard);
  return {
    odometer: measured.odometer,
    points: lastOfEach([...started.points, point, ...measured.points]),
  };
}

/** A gap across the bell counts like any other: as a straight line, here from the chair. */
function startFromRest(odometer: Odometer, fix: Fix, yard: YardToMeasure): Measurement {
  const endsGap = !odometer.track && isUsable(fix) && fix.t - yard.startAt > GAP_SEC * 1000;
  if (!endsGap || !yard.restFix) return { odometer, points: [] };

  const start = toPoint({ ...yard.restFix, t: yard.startAt }, yard, odometer.pointCount);
  return startAt({ ...odometer, pointCount: start.sequence + 1 }, start);
}

function measurePoint(odometer: Odometer, point: TrackPoint, yard: YardToMeasure): Measurement {
  const { track, jump, distanceM } = odometer;
  const previous = jump?.latest ?? track?.signal.lastSeen;
  if (!isUsable(point) || (previous && point.t <= previous.t)) return { odometer, points: [] };

  const lastSeen = track?.signal.lastSeen ?? yard.restFix;
  if (!lastSeen) return startAt(odometer, point);

  const judgement = judgeFix(point, { lastSeen, jump, isAtStart: distanceM === 0 });
  switch (judgement.kind) {
    case 'doubted':
      return { odometer: { ...odometer, jump: judgement.jump }, points: [] };
    case 'believed':
      return moveTo(odometer, point, yard);
    case 'newStart': {
      const restarted = startAt(odometer, judgement.start);
      const moved = moveTo(restarted.odometer, point, yard);
      return { odometer: moved.odometer, points: [...restarted.points, ...moved.points] };
    }
  }
}

function startAt(odometer: Odometer, start: TrackPoint): Measurement {
  const oldStart = odometer.track ? [rejected(odometer.track.route.tip)] : [];
  return {
    odometer: { ...odometer, track: trackFrom(start) },
    points: [...oldStart, accepted(start)],
  };
}

function moveTo(odometer: Odometer, point: TrackPoint, yard: YardToMeasure): Measurement {
  if (!odometer.track) return startAt({ ...odometer, jump: null }, point);

  const { track, dropped } = trackAfter(odometer.track, point, yard.yardDistanceM);
  const judged = { ...point, accepted: track.route.tip.sequence === point.sequence };
  return {
    odometer: { ...odometer, distanceM: track.route.lengthM, track, jump: null },
    points: dropped ? [rejected(dropped), judged] : [judged],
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

function accepted(point: TrackPoint): TrackPoint {
  return { ...point, accepted: true };
}

function rejected(point: TrackPoint): TrackPoint {
  return { ...point, accepted: false };
}

function lastOfEach(points: TrackPoint[]): TrackPoint[] {
  const bySequence = new Map(points.map((point) => [point.sequence, point]));
  return [...bySequence.values()].sort((a, b) => a.sequence - b.sequence);
}
