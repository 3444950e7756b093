import type { Fix, TrackPoint } from '../../types/race';
import { accuracyOf } from './fixQuality';
import { metresBetween } from './geodesic';
import { firstStepM, jitterM, legM, minimumStepM, progressM, type Noise } from './minimumStep';
import { progressAfter, progressFrom, stoppedAt, type Progress } from './progress';
import { isAhead, followTo, routeFrom, stepTo, type Route, type RouteChange } from './route';
import { reportedMotion, signalAfter, signalFrom, type Signal } from './signal';
import { splitsAfter, type Split } from './splits';

// A move this short cannot be told from jitter, so the runner gets the benefit of the doubt.
const AT_THE_LINE_M = 5;

/** What a yard's believed fixes add up to. */
export interface Track {
  /** Where the yard began. */
  origin: Fix;
  signal: Signal;
  progress: Progress;
  route: Route;
  splits: Split[];
}

export interface TrackChange {
  track: Track;
  /** The point that is accepted no longer, if the new one took its place. */
  dropped: TrackPoint | null;
}

export function trackFrom(start: TrackPoint): Track {
  return {
    origin: start,
    signal: signalFrom(start),
    progress: progressFrom(start),
    route: routeFrom(start),
    splits: [{ t: start.t, distanceM: 0 }],
  };
}

/** Takes in a believed fix. The fix is accepted if it becomes the route's tip. */
export function trackAfter(track: Track, point: TrackPoint, yardDistanceM: number): TrackChange {
  const { tip } = track.route;
  if (isSharperStart(track, point)) {
    return { track: { ...trackFrom(point), origin: track.origin }, dropped: tip };
  }

  const signal = signalAfter(track.signal, point);
  const noise: Noise = {
    motion: reportedMotion(signal),
    accuracyM: Math.max(accuracyOf(tip), accuracyOf(point)),
    scatterM: signal.scatterM,
  };
  const progress = progressAfter(track.progress, point, progressM(noise));
  const extend = point.t < stoppedAt(progress) ? extendUnderWay : extendWhileStopped;
  const change = extend(track.route, point, noise, yardDistanceM - track.route.lengthM);
  if (!change) return { track: { ...track, signal, progress }, dropped: null };

  const { route, dropped } = change;
  const split = { t: point.t, distanceM: route.lengthM };
  const splits = progress.latest.t === point.t ? splitsAfter(track.splits, split) : track.splits;
  return { track: { ...track, signal, progress, route, splits }, dropped };
}

// A receiver that is still settling slides across its own error circle while the runner stands.
function isSharperStart({ origin, route }: Track, fix: Fix): boolean {
  return (
    route.lengthM === 0 &&
    accuracyOf(fix) < accuracyOf(route.tip) &&
    metresBetween(origin, fix) <= accuracyOf(origin)
  );
}

function extendUnderWay(
  route: Route,
  point: TrackPoint,
  noise: Noise,
  toGoM: number,
): RouteChange | null {
  const fromTipM = metresBetween(route.tip, point);
  if (route.lengthM === 0) return fromTipM >= firstStepM(noise) ? stepTo(route, point) : null;

  const isStep = fromTipM >= minimumStepM(noise);
  const isJitter = fromTipM < jitterM(noise);
  if (isStep && fromTipM >= legM(noise)) return stepTo(route, point);
  if (isAhead(route, point) && !(isJitter && noise.motion === 'standing')) {
    return followTo(route, point, legM(noise));
  }

  const isFinish = fromTipM >= toGoM && (!isJitter || toGoM <= AT_THE_LINE_M);
  return isStep || isFinish ? stepTo(route, point) : null;
}

function extendWhileStopped(
  route: Route,
  point: TrackPoint,
  noise: Noise,
  toGoM: number,
): RouteChange | null {
  const neededM = toGoM <= AT_THE_LINE_M ? toGoM : minimumStepM({ ...noise, motion: 'standing' });
  return metresBetween(route.tip, point) >= neededM ? stepTo(route, point) : null;
}
