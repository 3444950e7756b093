import { hasStopped } from '../pace';
import {
  BELL,
  changed,
  eastBy,
  fixAt,
  frozen,
  GOOD_PHONE,
  measure,
  record,
  scatterOf,
  SPEED_REPORTS,
} from './builders';

const YARD = { yardDistanceM: 200, intervalMin: 5 };

const unset = () => ({ lat: 0, lon: 0 });

const walk = record(GOOD_PHONE, [{ metres: 286, mps: 1.3 }, { standSec: 5 }]);
const run = record(GOOD_PHONE, [{ metres: 900, mps: 3 }]);
const chair = fixAt(-1, [0, 0]);

describe('a bad start', () => {
  test('a first fix 365 m off that claims 2 m accuracy adds nothing', () => {
    const fixes = changed(walk, [0, 1], (fix) => ({ ...eastBy(365)(fix), accuracyM: 2 }));

    expect(measure(fixes).distanceM).toBeCloseTo(286 - 1.3, 1);
  });

  test('nor does one that repeats for 10 s', () => {
    const fixes = changed(walk, [0, 10], () => eastBy(365)(chair));

    expect(measure(fixes).distanceM).toBeCloseTo(286 - 13, 1);
  });

  test('nor does one that is only 25 m off', () => {
    expect(measure(changed(walk, [0, 1], eastBy(25))).distanceM).toBeCloseTo(286 - 1.3, 1);
  });

  test('a first fix at 0,0 adds nothing', () => {
    const fixes = changed(walk, [0, 1], unset);

    expect(measure(fixes).distanceM).toBeCloseTo(286 - 1.3, 1);
  });

  test('the rest position exposes first fixes that move with the runner, far off', () => {
    const fixes = changed(run, [0, 10], eastBy(365));

    expect(measure(fixes, { restFix: chair }).distanceM).toBeCloseTo(900, 1);
  });

  test('a good start outlasts a burst that comes right after it', () => {
    expect(measure(changed(run, [1, 12], eastBy(365))).distanceM).toBeCloseTo(900, 1);
  });
});

describe('wild fixes', () => {
  test('a fix at 0,0 mid-yard adds nothing', () => {
    expect(measure(changed(run, [100, 101], unset)).distanceM).toBeCloseTo(900, 1);
  });

  test.each([
    [500, 5],
    [80, 20],
    [300, 60],
    [1000, 110],
  ])('a burst %d m off for %d s adds nothing', (offM, sec) => {
    expect(measure(changed(run, [100, 100 + sec], eastBy(offM))).distanceM).toBeCloseTo(900, 1);
  });

  test('a burst whose fixes scatter by 20 m adds nothing', () => {
    const scattered = (fix) => eastBy(fix.t % 2000 ? 300 : 320)(fix);

    expect(measure(changed(run, [100, 160], scattered)).distanceM).toBeCloseTo(900, 1);
  });

  test('a long stop does not let a burst in', () => {
    const fixes = record(GOOD_PHONE, [{ metres: 150, mps: 3 }, { standSec: 300 }]);

    expect(measure(changed(fixes, [250, 280], eastBy(200))).distanceM).toBeCloseTo(150, 1);
  });

  test.each(SPEED_REPORTS)('a burst 40 m off in a stop adds nothing: speed %s', (speed) => {
    const fixes = record({ ...GOOD_PHONE, speed }, [{ metres: 150, mps: 3 }, { standSec: 300 }]);

    expect(measure(changed(fixes, [200, 230], eastBy(40))).distanceM).toBeCloseTo(150, 1);
  });

  test('a stray fix over the line, among fixes 5 s apart, does not finish the yard', () => {
    const phone = { ...GOOD_PHONE, everySec: 5 };
    const fixes = record(phone, [{ metres: 160, mps: 2 }, { standSec: 120 }]);

    expect(measure(changed(fixes, [150, 151], eastBy(50)), YARD).finishedAtSec).toBeNull();
  });

  test('fixes with an accuracy of -1 add nothing', () => {
    const fixes = changed(run, [100, 120], (fix) => ({ ...eastBy(10)(fix), accuracyM: -1 }));

    expect(measure(fixes).distanceM).toBeCloseTo(900, 1);
  });
});

describe('timestamps', () => {
  test('a repeated one adds nothing', () => {
    const fixes = run.flatMap((fix) => [fix, { ...fix, ...eastBy(10)(fix) }]);

    expect(measure(fixes).distanceM).toBe(measure(run).distanceM);
  });

  test('a backward one adds nothing', () => {
    const fixes = run.flatMap((fix) => [fix, { ...fix, ...eastBy(10)(fix), t: BELL }]);

    expect(measure(fixes).distanceM).toBe(measure(run).distanceM);
  });

  test('a batch delivered twice adds nothing', () => {
    const fixes = [...run.slice(0, 40), ...run.slice(20)];

    expect(measure(fixes).distanceM).toBe(measure(run).distanceM);
  });
});

describe('a frozen position', () => {
  test('counts in full once it catches up', () => {
    expect(measure(frozen(run, [100, 130])).distanceM).toBeCloseTo(900, 1);
  });

  test('shows no stop while the phone reports running', () => {
    const fixes = frozen(run, [240, 301]);

    expect(hasStopped(measure(fixes).odometer)).toBe(false);
  });

  test('shows a stop after 90 s, whatever the speed says', () => {
    const fixes = frozen(run, [200, 301]);

    expect(hasStopped(measure(fixes).odometer)).toBe(true);
  });

  describe.each(SPEED_REPORTS)('with the line crossed at 4:40 of 5:00, speed %s', (speed) => {
    const legs = [{ metres: 900, mps: 3 }, { standSec: 90 }];
    const fixes = record({ ...GOOD_PHONE, speed }, legs);

    test.each([30, 60])('a freeze of %d s just before leaves the finish its time', (sec) => {
      const yard = { yardDistanceM: 839, intervalMin: 5 };

      expect(measure(frozen(fixes, [275 - sec, 275]), yard).finishedAtSec).toBe(280);
    });
  });

  test('that catches up only once the runner stands past the line finishes the yard', () => {
    const fixes = record(GOOD_PHONE, [{ metres: 204, mps: 2 }, { standSec: 90 }]);
    const withNoSpeed = changed(fixes, [72, 110], () => ({ speedMps: 0 }));

    expect(measure(frozen(withNoSpeed, [72, 110]), YARD).finishedAtSec).toBe(110);
  });
});

describe.each([15, 24, 40, 80].flatMap((hopM) => [1, 5, 20].map((everySec) => [hopM, everySec])))(
  'a still phone that hops %d m every 20 s, a fix every %d s',
  (hopM, everySec) => {
    const phone = { ...GOOD_PHONE, speed: 'stuck at 0', everySec };

    function hopping() {
      const scatter = scatterOf(0.3);
      const jitter = (sec) => [hopM * (Math.floor(sec / 20) % 2), scatter()[1]];
      return { standSec: 300, jitter };
    }

    test('gains one hop at most from the bell', () => {
      expect(measure(record(phone, [hopping()])).distanceM).toBeLessThan(hopM + 1);
    });

    test('does not finish a yard with the hop back', () => {
      const fixes = record(phone, [{ metres: 80, mps: 2 }, hopping()]);

      expect(measure(fixes, { yardDistanceM: 80 + 1.5 * hopM }).finishedAtSec).toBeNull();
    });

    test('gains one hop at most in mid-yard', () => {
      expect(measure(record(phone, [{ metres: 80, mps: 2 }, hopping()])).distanceM).toBeLessThan(
        80 + hopM + 2,
      );
    });
  },
);

test.each([7, 8])(
  'exactly 12 m/s counts at every fix, with coordinates of %d decimals',
  (decimals) => {
    const round = (degrees) => Number(degrees.toFixed(decimals));
    const sprint = record(GOOD_PHONE, [{ metres: 1200, mps: 12 }], {
      course: (m) => [0.6 * m, 0.8 * m],
    });

    const { stored } = measure(
      sprint.map((fix) => ({ ...fix, lat: round(fix.lat), lon: round(fix.lon) })),
    );

    expect(stored.filter((point) => point.accepted)).toHaveLength(101);
  },
);

test('a drive at 13 m/s counts for nothing', () => {
  expect(measure(record(GOOD_PHONE, [{ metres: 2600, mps: 13 }])).distanceM).toBe(0);
});

test('a receiver that settles by 15 m before the runner sets off adds nothing', () => {
  const walk = record(GOOD_PHONE, [{ standSec: 10 }, { metres: 100, mps: 2 }]);
  const settling = [15, 10, 5].map((offM, sec) => fixAt(sec, [offM, 0], { accuracyM: offM + 5 }));

  expect(measure([...settling, ...walk.slice(3)]).distanceM).toBeCloseTo(100, 1);
});

describe('setting off while accuracy improves from 30 m to 5 m', () => {
  const improving = (phone) =>
    record(phone, [{ metres: 150, mps: 1.5 }]).map((fix, sec) => ({
      ...fix,
      accuracyM: Math.max(30 - sec / 2, 5),
    }));

  test('counts in full at a reported 1.5 m/s', () => {
    expect(measure(improving(GOOD_PHONE)).distanceM).toBeCloseTo(150, 1);
  });

  test('counts in full with no speed, if the rest had a fix', () => {
    const fixes = improving({ ...GOOD_PHONE, speed: 'null' });

    expect(measure(fixes, { restFix: chair }).distanceM).toBeCloseTo(150, 1);
  });
});
