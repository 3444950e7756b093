import {
  changed,
  driftWithin,
  eastBy,
  GOOD_PHONE,
  measure,
  outAndBack,
  PHONE_TITLE,
  PHONES,
  record,
  scatterWithin,
} from './builders';

const YARD = { yardDistanceM: 200 };

describe.each(PHONES)(PHONE_TITLE, (phone) => {
  const finishSec = (legs) => measure(record(phone, legs), YARD).finishedAtSec;
  const firstFixAfter = (sec) => (Math.floor(sec / phone.everySec) + 1) * phone.everySec;

  test('300 fixes that alternate between two spots 2 m apart add nothing', () => {
    const jitter = (sec) => [0, 2 * (sec % 2)];

    expect(measure(record(phone, [{ standSec: 299 * phone.everySec, jitter }])).distanceM).toBe(0);
  });

  test('210 m walked at 0.8 m/s finishes a 200 m yard', () => {
    expect(finishSec([{ metres: 210, mps: 0.8 }])).not.toBeNull();
  });

  test.each([0.9, 3])('stopping a metre past the line at %d m/s finishes at once', (mps) => {
    expect(finishSec([{ metres: 201, mps }, { standSec: 60 }])).toBe(firstFixAfter(200 / mps));
  });

  test('stopping a metre before the line does not', () => {
    expect(finishSec([{ metres: 199, mps: 3 }, { standSec: 60 }])).toBeNull();
  });

  test.each([10, 60])('five minutes of jitter %d m short do not finish', (shortM) => {
    const stand = { standSec: 300, jitter: scatterWithin(2) };

    expect(finishSec([{ metres: 200 - shortM, mps: 2 }, stand])).toBeNull();
  });

  test('slow drift across the line does not finish', () => {
    const stand = { standSec: 600, jitter: driftWithin(8) };

    expect(finishSec([{ metres: 194, mps: 2 }, { standSec: 30 }, stand])).toBeNull();
  });

  test.each([3, 10])(
    'after a rest %d m short, walking a metre past the line finishes',
    (shortM) => {
      const rest = [{ metres: 200 - shortM, mps: 2 }, { standSec: 120 }];

      expect(
        finishSec([...rest, { metres: shortM + 1, mps: 0.8 }, { standSec: 5 }]),
      ).not.toBeNull();
    },
  );
});

test('a phone that reports standing does not finish on jitter that crosses the line', () => {
  const legs = [
    { metres: 190, mps: 2 },
    { standSec: 30 },
    { standSec: 300, jitter: scatterWithin(12) },
  ];

  expect(measure(record(GOOD_PHONE, legs), YARD).finishedAtSec).toBeNull();
});

test('one stray fix that reports a walking speed does not end a rest', () => {
  const rest = record(GOOD_PHONE, [{ metres: 100, mps: 2 }, { standSec: 120 }]);

  const fixes = changed(rest, [150, 151], (fix) => ({ ...eastBy(8)(fix), speedMps: 1 }));

  expect(measure(fixes).distanceM).toBeCloseTo(100, 1);
});

test.each([201, 204, 207, 210, 213])(
  'a speed that sticks at 0 mid-yard does not hold back a finish after %d m',
  (metres) => {
    const run = record(GOOD_PHONE, [{ metres, mps: 3 }, { standSec: 60 }]);

    const fixes = changed(run, [30, 200], () => ({ speedMps: 0 }));

    expect(measure(fixes, { yardDistanceM: metres - 1 }).finishedAtSec).toBe(metres / 3);
  },
);

test('a long minimum step does not hold back a finish soon after a turn', () => {
  const phone = { speed: 'null', accuracyM: 30, everySec: 1 };
  const fixes = record(phone, [{ metres: 201, mps: 1.5 }], { course: outAndBack(192) });

  expect(measure(fixes, YARD).finishedAtSec).toBe(134);
});

test('a position that slides 20 m once the phone reports a halt adds nothing', () => {
  const slide = (sec) => [0, Math.min(4 * (sec - 1), 20)];
  const legs = [
    { metres: 100, mps: 2 },
    { standSec: 300, jitter: slide },
  ];

  expect(measure(record({ ...GOOD_PHONE, accuracyM: 12 }, legs)).distanceM).toBeCloseTo(100, 1);
});

test.each([10, 20, 30])(
  'with a fix every %d s, the last one finishes the yard at once',
  (everySec) => {
    const fixes = record({ ...GOOD_PHONE, everySec }, [{ metres: 201, mps: 1.7 }, { standSec: 2 }]);

    expect(measure(fixes, YARD).decidedAtSec).toBe(120);
  },
);
