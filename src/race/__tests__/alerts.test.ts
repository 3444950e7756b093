import { aFormat } from '../../../test/builders/records';
import { catchUp } from '../catchUp';
import { isTimed } from '../cues';
import { BELL, circle, fixAt, scatterOf } from '../distance/__tests__/builders';
import { createLiveRace } from '../liveRace';

const COURSE_M = 6840;

test('24 classic yards with ordinary GPS noise and rests bring no alert', () => {
  const format = aFormat({ yardDistanceM: 6706, intervalSec: 3600 });
  const scatter = scatterOf(1);
  const kinds = [];
  let live = createLiveRace('race', format, { firstBellAt: BELL, utcOffsetMs: 0 }, BELL);

  for (let sec = 0; sec < 24 * 3600; sec++) {
    // From 46 minutes in yard 1 to over 57 in yard 24.
    const mps = COURSE_M / (46 * 60 + 30 * Math.floor(sec / 3600));
    const metres = Math.min(mps * (sec % 3600), COURSE_M);
    const [eastM, northM] = circle(COURSE_M)(metres);
    const [offEastM, offNorthM] = scatter();
    const fix = fixAt(sec, [eastM + offEastM, northM + offNorthM], {
      speedMps: metres < COURSE_M ? mps : 0,
    });

    const step = catchUp(live, [fix], fix.t);
    live = step.live;
    kinds.push(...step.cues.filter((cue) => !isTimed(cue)).map(({ kind }) => kind));
  }

  expect(kinds).toEqual(Array(24).fill('finish'));
});
