import { bellAt, bellsRungBy } from '../../src/race/schedule';
import type { Clock } from '../../src/types/devices';
import type { EpochMs, Fix, Race } from '../../src/types/race';
import { CHAIR, fixAt } from '../standIns/course';
import { controls } from './controls';
import { lapOf } from './lap';

const STOP_SHORT_SHARE = 0.94;

/** A runner who sets off round the lap at every bell, whether or not the app is alive. */
export function createReplayedGps(clock: Clock, deliver: (fix: Fix) => void) {
  let race: Race | null = null;

  function fixNow(now: EpochMs): Fix {
    if (!race || now < race.firstBellAt) return fixAt(now, CHAIR, 0);

    const format = race.formatSnapshot;
    const lap = lapOf(format);
    const { gps, lastPace } = controls.getState();
    const tooSlowMps = (0.7 * format.yardDistanceM) / format.intervalSec;
    const speedMps = gps === 'stop' ? 0 : gps === 'dawdle' ? tooSlowMps : lap.speedMps;

    const lastBellAt = bellAt(race, bellsRungBy(race, now));
    const from = lastPace.at >= lastBellAt ? lastPace : { at: lastBellAt, metres: 0, speedMps };
    const metres = from.metres + (from.speedMps * (now - from.at)) / 1000;
    const stopsAtM = gps === 'stopShort' ? STOP_SHORT_SHARE * format.yardDistanceM : lap.lengthM;
    const pace = { at: now, metres, speedMps: metres < stopsAtM ? speedMps : 0 };
    if (from !== lastPace || pace.speedMps !== lastPace.speedMps)
      controls.setState({ lastPace: pace });

    return fixAt(now, lap.positionAt(Math.min(metres, lap.lengthM)), pace.speedMps);
  }

  function tick(second: EpochMs): void {
    const fix = fixNow(second);
    if (controls.getState().gps !== 'lost') deliver(fix);
    clock.wakeAt(second + 1000, () => tick(second + 1000));
  }

  const firstSecond = Math.ceil(clock.now() / 1000) * 1000;
  clock.wakeAt(firstSecond, () => tick(firstSecond));

  return { follow: (latest: Race) => void (race = latest) };
}
