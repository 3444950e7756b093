import type { Fix, Format } from '../../src/types/race';
import { CHAIR, fixAt, onLoop, travel } from '../standIns/course';

/** One yard as a list of fixes, a second apart from t = 0, that starts and ends at the chair. */
export function lapFixes({ yardDistanceM, intervalSec, courseType }: Format): Fix[] {
  // A real course is laid out a little long, since GPS cuts its corners.
  const courseM = yardDistanceM * 1.01 + 10;
  const steadyMps = courseM / (0.8 * intervalSec);
  const speedMps = Math.min(11, yardDistanceM <= 1000 ? 5 : Math.max(2, steadyMps));

  return Array.from({ length: Math.ceil(courseM / speedMps) }, (_, second) => {
    const metres = second * speedMps;
    const position =
      courseType === 'loop'
        ? onLoop(courseM, metres)
        : travel(CHAIR, 60, Math.min(metres, courseM - metres));
    return fixAt(second * 1000, position, speedMps);
  });
}
