import type { Format, Position } from '../../src/types/race';
import { CHAIR, onLoop, travel } from '../standIns/course';

/** One yard's course, which starts and ends at the chair, and the speed at which it is run. */
export function lapOf({ yardDistanceM, intervalSec, courseType }: Format) {
  // A real course is laid out a little long, since GPS cuts its corners.
  const lengthM = yardDistanceM * 1.01 + 10;
  const steadyMps = lengthM / (0.8 * intervalSec);

  return {
    lengthM,
    speedMps: Math.min(11, yardDistanceM <= 1000 ? 5 : Math.max(2, steadyMps)),
    positionAt: (metres: number): Position =>
      courseType === 'loop'
        ? onLoop(lengthM, metres)
        : travel(CHAIR, 60, Math.min(metres, lengthM - metres)),
  };
}
