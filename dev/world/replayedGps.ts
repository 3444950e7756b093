import type { Clock } from '../../src/types/devices';
import type { EpochMs, Fix, Race } from '../../src/types/race';
import { CHAIR, fixAt } from '../standIns/course';
import { controls } from './controls';
import { lapFixes } from './lap';

/** A runner who replays a lap's list of fixes from every bell, whether or not the app is alive. */
export function createReplayedGps(clock: Clock, deliver: (fix: Fix) => void) {
  let course: { race: Race; lap: Fix[] } | null = null;

  function fixNow(now: EpochMs): Fix {
    const inChair = fixAt(now, CHAIR, 0);
    if (!course || now < course.race.firstBellAt) return inChair;

    const sinceBellMs =
      (now - course.race.firstBellAt) % (course.race.formatSnapshot.intervalSec * 1000);
    const bellAt = now - sinceBellMs;
    const { gps, stood } = controls.getState();
    const isStanding = gps === 'stop';
    const seconds = (stood.bellAt === bellAt ? stood.seconds : 0) + (isStanding ? 1 : 0);
    if (isStanding) controls.setState({ stood: { bellAt, seconds } });

    const fix = course.lap[sinceBellMs / 1000 - seconds];
    return fix ? { ...fix, t: now, speedMps: isStanding ? 0 : fix.speedMps } : inChair;
  }

  function tick(second: EpochMs): void {
    if (controls.getState().gps !== 'lost') deliver(fixNow(second));
    clock.wakeAt(second + 1000, () => tick(second + 1000));
  }

  const firstSecond = Math.ceil(clock.now() / 1000) * 1000;
  clock.wakeAt(firstSecond, () => tick(firstSecond));

  return {
    follow(race: Race): void {
      const lap = course?.race.id === race.id ? course.lap : lapFixes(race.formatSnapshot);
      course = { race, lap };
    },
  };
}
