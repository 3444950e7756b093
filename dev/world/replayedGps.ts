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
    const { gps, lastChange } = controls.getState();
    const from = lastChange.at >= bellAt ? lastChange : { at: bellAt, second: 0 };
    const second = from.second + (lastChange.isStanding ? 0 : (now - from.at) / 1000);
    const isStanding = gps === 'stop';
    if (isStanding !== lastChange.isStanding) {
      controls.setState({ lastChange: { at: now, second, isStanding } });
    }

    const fix = course.lap[second];
    return fix ? { ...fix, t: now, speedMps: isStanding ? 0 : fix.speedMps } : inChair;
  }

  function tick(second: EpochMs): void {
    const fix = fixNow(second);
    if (controls.getState().gps !== 'lost') deliver(fix);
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
