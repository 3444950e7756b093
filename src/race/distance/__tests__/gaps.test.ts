import {
  atSec,
  BELL,
  changed,
  deliver,
  eastBy,
  fixAt,
  GOOD_PHONE,
  measure,
  oneByOne,
  record,
  scatterOf,
  without,
} from './builders';

const YARD = { yardDistanceM: 200, intervalMin: 5 };

const run = record(GOOD_PHONE, [{ metres: 900, mps: 3 }]);
const first100m = record(GOOD_PHONE, [{ metres: 100, mps: 2 }]);

const standing = (place, fromSec, standSec) =>
  record(GOOD_PHONE, [{ standSec }], { fromSec, course: () => place });

describe('a gap of 90 s', () => {
  test('counts as a straight line once the fixes after it have agreed for 2 s', () => {
    expect(measure([...first100m, ...standing([0, 300], 140, 2)]).distanceM).toBeCloseTo(300, 1);
  });

  test.each([100, 900])('that ends with one fix %d m off adds nothing', (offM) => {
    const fixes = changed(without(run, [60, 150]), [150, 151], eastBy(offM));

    expect(measure(fixes).distanceM).toBeCloseTo(900, 1);
  });

  test('that ends with a burst 900 m off adds nothing', () => {
    const fixes = changed(without(run, [60, 150]), [150, 180], eastBy(900));

    expect(measure(fixes).distanceM).toBeCloseTo(900, 1);
  });

  test('crossed at 11 m/s finishes the yard on the fix that ends it, if the next ones agree', () => {
    expect(measure([...first100m, ...standing([0, 1090], 140, 120)], YARD).finishedAtSec).toBe(140);
  });

  test('whose end is the last fix of all counts after 20 s', () => {
    const fixes = [...first100m, fixAt(140, [0, 210])];

    expect(measure(fixes, { ...YARD, waitSec: 300 }).decidedAtSec).toBe(160);
  });

  test('whose end is the last fix of all, and too far for a runner, adds nothing', () => {
    const fixes = [...first100m, fixAt(140, [900, 100])];

    expect(measure(fixes, { ...YARD, waitSec: 300 }).distanceM).toBeCloseTo(100, 1);
  });
});

describe('a fix over the line that is in doubt at the cutoff', () => {
  const untilCutoff = [...first100m, fixAt(299, [0, 210])];

  test('counts by its own time once later fixes agree', () => {
    expect(measure([...untilCutoff, ...standing([0, 210], 300, 5)], YARD).finishedAtSec).toBe(299);
  });

  test('is a miss as soon as one disagrees', () => {
    const { live } = measure([...untilCutoff, fixAt(300, [0, 100])], YARD);

    expect(live.race.endReason).toBe('missedCutoff');
  });
});

test('a doubt that cannot finish the yard does not delay a miss', () => {
  const fixes = [...first100m, ...standing([0, 190], 299, 5)];

  expect(measure(fixes, YARD).decidedAtSec).toBe(300);
});

test('a gap that ends over the line at the cutoff is a miss', () => {
  expect(measure([...first100m, ...standing([0, 210], 300, 5)], YARD).finishedAtSec).toBeNull();
});

describe('a gap across the bell', () => {
  const restFix = fixAt(-40, [0, 0]);

  test('that ends 80 m from the chair reads 80 m', () => {
    expect(measure(standing([0, 80], 40, 2), { restFix }).distanceM).toBeCloseTo(80, 1);
  });

  test.each([4, 8, 11])('of %d s loses none of the metres run', (sec) => {
    expect(measure(without(run, [0, sec]), { restFix }).distanceM).toBeCloseTo(900, 1);
  });

  test('is no gap when the first fix comes within 3 s', () => {
    expect(measure(without(run, [0, 3]), { restFix }).distanceM).toBeCloseTo(891, 1);
  });

  test('stores the rest position as the start, stamped at the bell', () => {
    const { stored } = measure(standing([0, 80], 30, 2), { restFix });

    expect(stored[0]).toEqual({ ...restFix, t: BELL, yardIndex: 1, sequence: 0, accepted: true });
  });

  test('is not ended by an unusable fix', () => {
    const fixes = [fixAt(2, [0, 5], { accuracyM: 90 }), ...standing([0, 80], 30, 2)];

    expect(measure(fixes, { restFix }).distanceM).toBeCloseTo(80, 1);
  });

  test('does not count 220 m that were walked in the rest, 20 s after the bell', () => {
    expect(measure(standing([0, 220], 20, 200), { restFix: fixAt(-200, [0, 0]) }).distanceM).toBe(
      0,
    );
  });

  test('does not start at a rest position that was far off', () => {
    const fixes = without(run, [0, 20]);

    expect(measure(fixes, { restFix: fixAt(-1, [2000, 0]) }).distanceM).toBeCloseTo(840, 1);
  });

  test('does not start at a cached fix from before the race', () => {
    const cached = { at: atSec(-59), fixes: [fixAt(-3600, [0, 600])] };

    expect(deliver([cached, ...oneByOne(standing([0, 0], 110, 20))]).distanceM).toBe(0);
  });

  test('does not start at a wild fix that ended a long rest', () => {
    const rest = [...standing([0, 0], -300, 200), fixAt(-99, [300, 0])];

    expect(measure([...rest, ...standing([0, 0], 110, 20)]).distanceM).toBe(0);
  });

  test('starts at a chair that was moved 8 m during the rest', () => {
    const rest = [...standing([0, 0], -300, 100), ...standing([0, 8], -199, 100)];

    expect(measure([...rest, ...standing([0, 88], 40, 2)]).distanceM).toBeCloseTo(80, 1);
  });
});

test('ten minutes of scattered fixes in the chair change its position once a minute at most', () => {
  const rest = record(GOOD_PHONE, [{ standSec: 599, jitter: scatterOf(2) }], { fromSec: -600 });

  const states = measure(rest).history.map(({ live }) => JSON.stringify(live.whereabouts));

  expect(new Set(states).size).toBeLessThanOrEqual(10);
});

test('a lone fix 900 m off, between two long gaps, adds nothing', () => {
  const run = without(
    without(record(GOOD_PHONE, [{ metres: 1200, mps: 2 }]), [100, 300]),
    [301, 400],
  );

  expect(measure(changed(run, [300, 301], eastBy(900))).distanceM).toBeCloseTo(1200, 0);
});
