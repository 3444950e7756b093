import type { Fix, TrackPoint } from '../../types/race';
import { accuracyOf, sightingOf, type Sighting } from './fixQuality';
import { headingBetween, metresBetween, turnBetween } from './geodesic';
import { meanSpeedAfter, reportedMotion, type Motion } from './motion';
import { counts, type Move } from './moves';
import { isStopped, progressAfter, progressFrom, type Progress } from './progress';
import { splitsAfter, type Split } from './splits';

const WAYPOINT_M = 12;

interface ErrorCircle extends Sighting {
  accuracyM: number;
}

/** What a yard's believed fixes add up to. */
export interface Track {
  distanceM: number;
  /** Where the yard began. */
  origin: ErrorCircle;
  /** The last accepted point. */
  tip: ErrorCircle;
  /** The heading of the leg that ends at the tip. Null at the start, and after a stop. */
  headingDeg: number | null;
  waypoint: TrackPoint | null;
  /** The last believed fix. */
  lastSeen: Sighting;
  meanSpeedMps: number | null;
  progress: Progress;
  splits: Split[];
}

export interface TrackChange {
  track: Track;
  accepted: TrackPoint[];
}

export function trackFrom(start: Fix, origin = errorCircleOf(start)): Track {
  return {
    distanceM: 0,
    origin,
    tip: errorCircleOf(start),
    headingDeg: null,
    waypoint: null,
    lastSeen: sightingOf(start),
    meanSpeedMps: null,
    progress: progressFrom(start),
    splits: [],
  };
}

/** Takes in a believed fix. */
export function trackAfter(before: Track, point: TrackPoint, yardDistanceM: number): TrackChange {
  const { track, motion } = observe(before, point);
  const move = moveTo(track, before.lastSeen, point, motion);
  if (!counts(move, yardDistanceM - track.distanceM)) {
    return { track: { ...track, waypoint: waypointAfter(track, point, move) }, accepted: [] };
  }
  const accepted = track.waypoint ? [track.waypoint, point] : [point];
  return { track: accepted.reduce(extendedTo, track), accepted };
}

/** Notes what a fix says of the runner's movement, whether or not it will count. */
function observe(before: Track, fix: Fix): { track: Track; motion: Motion } {
  const meanSpeedMps = meanSpeedAfter(before.meanSpeedMps, before.lastSeen, fix);
  const motion = reportedMotion(meanSpeedMps, before.lastSeen, fix);
  const progress = progressAfter(before.progress, before.lastSeen, fix, motion);
  const track = { ...before, lastSeen: sightingOf(fix), meanSpeedMps, progress };
  return { track: isStopped(progress, fix.t) ? atStandstill(track) : track, motion };
}

function atStandstill(track: Track): Track {
  return { ...track, headingDeg: null, splits: [] };
}

function moveTo(track: Track, previous: Sighting, fix: Fix, motion: Motion): Move {
  const { tip, headingDeg } = track;
  const isUnderWay = headingDeg !== null;
  const followsLeg = isUnderWay && tip.t === previous.t;
  return {
    metres: metresBetween(tip, fix),
    turnDeg: followsLeg ? turnBetween(headingDeg, headingBetween(tip, fix)) : null,
    accuracyM: Math.max(tip.accuracyM, accuracyOf(fix)),
    motion,
    isStopped: isStopped(track.progress, fix.t),
    isUnderWay,
  };
}

/** A long step would cut a bend, so it goes by way of the fix that got 12 m out and stayed out. */
function waypointAfter({ waypoint }: Track, point: TrackPoint, move: Move): TrackPoint | null {
  return move.metres >= WAYPOINT_M ? (waypoint ?? point) : null;
}

function extendedTo(track: Track, fix: Fix): Track {
  const distanceM = track.distanceM + metresBetween(track.tip, fix);
  return {
    ...track,
    distanceM,
    tip: errorCircleOf(fix),
    headingDeg: headingBetween(track.tip, fix),
    waypoint: null,
    splits: splitsAfter(track.splits, { t: fix.t, distanceM }),
  };
}

function errorCircleOf(fix: Fix): ErrorCircle {
  return { ...sightingOf(fix), accuracyM: accuracyOf(fix) };
}
