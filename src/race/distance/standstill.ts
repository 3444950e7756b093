import type { Position } from '../../types/race';
import type { DatedFix } from './fixClock';
import { accuracyOf, isRunnable } from './fixQuality';
import { flatMetresBetween } from './geodesic';
import type { Move, Path } from './path';
import type { Receiver } from './receiver';

const SET_OFF_PER_ACCURACY = 2.5;
// Poor accuracy must not swallow a small course.
const LONGEST_SET_OFF_M = 30;
// A resting phone that claims better still wanders this far.
const BEST_ACCURACY_M = 5;
const SURELY_LEFT_M = 75;

/** Where the runner stands. Nothing counts until they have clearly left. */
export interface Standstill extends Position {
  accuracyM: number;
  /** How far the fixes have gone, without a break, while the phone reports moving. */
  walkedM: number;
}

export function standstillAt(fix: DatedFix): Standstill {
  return { lat: fix.lat, lon: fix.lon, accuracyM: accuracyOf(fix), walkedM: 0 };
}

/** Null while the runner is under way. */
export function standstillAfter(path: Path, { receiver, isStopped }: Move): Standstill | null {
  const { standstill, end, beforeEnd } = path;
  const { previous, latest, legM, motion } = receiver;
  // The place moves along with drift and hops, so that they never add up to leaving it.
  const standsHere = motion !== 'moving' && (isStopped || isHop(receiver));
  if (!standstill && !standsHere && !reportsHalt(receiver)) return null;
  // A hop that has counted leads back to where the line was before its end.
  const isFarFrom = (place: Position) => flatMetresBetween(place, latest) >= SURELY_LEFT_M;
  if (isFarFrom(end) && isFarFrom(beforeEnd)) return null;
  if (standsHere) return standstillAt(latest);

  const place = standstill ?? standstillAt(previous);
  const walked = { ...place, walkedM: motion === 'moving' ? place.walkedM + legM : 0 };
  return hasSetOff(walked, receiver) ? null : walked;
}

/** The speed fell to 0 a fix ago. One that has long been 0 may only be unknown. */
function reportsHalt({ previous, meanSpeedMps, motion }: Receiver): boolean {
  return previous.speedMps === 0 && meanSpeedMps !== null && motion !== 'standing';
}

function hasSetOff(place: Standstill, { latest, motion }: Receiver): boolean {
  const awayM = flatMetresBetween(place, latest);
  if (motion === 'standing') return awayM >= LONGEST_SET_OFF_M;
  const accuracyM = Math.max(place.accuracyM, accuracyOf(latest), BEST_ACCURACY_M);
  const straightM = Math.min(SET_OFF_PER_ACCURACY * accuracyM, LONGEST_SET_OFF_M);
  return place.walkedM >= accuracyM || awayM >= straightM;
}

/** Indoors, a still phone's position hops to and fro. A runner with rare fixes goes onward. */
function isHop(receiver: Receiver): boolean {
  if (!receiver.isLongLeg) return false;
  const { previous, latest, legM } = receiver;
  const from = receiver.longLegFrom ?? previous;
  const onwardM = flatMetresBetween(from, latest) - flatMetresBetween(from, previous);
  return onwardM < legM / 2 || !isRunnable(previous, latest);
}
