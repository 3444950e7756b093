import { BELL, changed, eastBy, fixAt, GOOD_PHONE, measure, record, without } from './builders';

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

    expect(measure(fixes, { restFix: chair }).distanceM).toBeCloseTo(870, 1);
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

describe('gaps', () => {
  test('after 90 s with no fix, one 200 m on adds 200 m at once', () => {
    const before = record(GOOD_PHONE, [{ metres: 100, mps: 2 }]);
    const { t, lat, lon } = fixAt(140, [0, 300]);

    expect(measure([...before, { ...before.at(-1), t, lat, lon }]).distanceM).toBeCloseTo(300, 1);
  });

  test('one crossed at 11 m/s finishes the yard on the fix that ends it', () => {
    const fixes = [...record(GOOD_PHONE, [{ metres: 100, mps: 2 }]), fixAt(140, [0, 1090])];

    expect(measure(fixes, { yardDistanceM: 1000 }).finishedAtSec).toBe(140);
  });

  test('with no fix until 80 m from the chair, the yard reads 80 m', () => {
    const fixes = record(GOOD_PHONE, [{ metres: 80, mps: 2 }]).slice(-1);

    expect(measure(fixes, { restFix: chair }).distanceM).toBeCloseTo(80, 1);
  });

  test('a rest position that the runner cannot have come from adds nothing', () => {
    const restFix = fixAt(-1, [2000, 0]);

    expect(measure(without(run, [0, 20]), { restFix }).distanceM).toBeCloseTo(840, 1);
  });
});

describe('a gap across the bell', () => {
  const restFix = fixAt(-40, [0, 0]);

  test('stores the rest position as the start, stamped at the bell', () => {
    const { stored } = measure([fixAt(30, [0, 80])], { restFix });

    expect(stored[0]).toEqual({ ...restFix, t: BELL, yardIndex: 1, sequence: 0, accepted: true });
  });

  test('is not ended by an unusable fix', () => {
    const fixes = [fixAt(2, [0, 5], { accuracyM: 90 }), fixAt(30, [0, 80])];

    expect(measure(fixes, { restFix }).distanceM).toBeCloseTo(80, 1);
  });

  test('is no gap when the first fix comes within 10 s', () => {
    expect(measure([fixAt(10, [0, 40])], { restFix }).distanceM).toBe(0);
  });
});

test('a position that froze for 30 s and then caught up counts in full', () => {
  const run = record(GOOD_PHONE, [{ metres: 900, mps: 3 }]);
  const { lat, lon } = run[100];

  expect(measure(changed(run, [100, 130], () => ({ lat, lon }))).distanceM).toBeCloseTo(900, 1);
});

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
