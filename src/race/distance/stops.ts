import type { Position } from '../../types/race';
import type { DatedFix } from './fixClock';
import { secondsBetween } from './fixQuality';
import { flatMetresBetween, partWay } from './geodesic';
import type { Motion, Receiver } from './receiver';

const STOPPED_AFTER_SEC = 15;
/** The shortest move in that time that shows that the runner has not stopped. */
const PROGRESS_M: Record<Motion, number> = { moving: 3, unsure: 4.5, standing: 5 };
const EXTRA_TO_END_STOP_M = 1;
const SMOOTHING_SEC_PER_WOBBLE_M = 1;
const DRIFT_MEMORY_SEC = 30;
const SLOWEST_WALK_MPS = 0.5;

/** Tells moving from standing by positions, since many phones report no usable speed. */
export interface Stops {
  state: 'starting' | 'moving' | 'stopped';
  /** The runner's position, with the wobble averaged out. */
  here: Position;
  /** Where and when they last made progress, or were found to have stopped. */
  mark: Position & Pick<DatedFix, 'steadyMs'>;
  /** The time on the move, up to the mark. */
  movingSec: number;
}

export function stopsFrom({ lat, lon, steadyMs }: DatedFix): Stops {
  return { state: 'starting', here: { lat, lon }, mark: { lat, lon, steadyMs }, movingSec: 0 };
}

export function stopsAfter(stops: Stops, receiver: Receiver): Stops {
  const { previous, latest, wobble } = receiver;
  const legSec = secondsBetween(previous, latest);
  const smoothingSec = SMOOTHING_SEC_PER_WOBBLE_M * wobble.meanM;
  const here = partWay(latest, stops.here, smoothingSec / (smoothingSec + legSec));
  const mark = { ...here, steadyMs: latest.steadyMs };
  const metres = flatMetresBetween(stops.mark, mark);
  const seconds = secondsBetween(stops.mark, mark);

  if (metres >= progressM(stops, receiver)) {
    const tookSec = stops.state === 'moving' ? seconds : legSec;
    // A long gap that ends a few metres on was mostly a stop.
    const movingSec = stops.movingSec + Math.min(tookSec, metres / SLOWEST_WALK_MPS);
    return { state: 'moving', here, mark, movingSec };
  }
  if (stops.state === 'stopped') {
    // The mark follows slowly, so that drift never adds up to progress.
    const followed = partWay(stops.mark, here, Math.min(legSec / DRIFT_MEMORY_SEC, 1));
    return { ...stops, here, mark: { ...stops.mark, ...followed } };
  }
  if (seconds < STOPPED_AFTER_SEC) return { ...stops, here };
  return { ...stops, state: 'stopped', here, mark };
}

export function movingSecUntil({ state, mark, movingSec }: Stops, fix: DatedFix): number {
  return movingSec + (state === 'moving' ? secondsBetween(mark, fix) : 0);
}

function progressM({ state }: Stops, { motion, wobble }: Receiver): number {
  return PROGRESS_M[motion] + wobble.meanM / 2 + (state === 'stopped' ? EXTRA_TO_END_STOP_M : 0);
}
