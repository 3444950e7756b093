import {
  athleticsTrack,
  circle,
  garden,
  GOOD_PHONE,
  hairpins,
  measure,
  outAndBack,
  PHONE_TITLE,
  PHONES,
  record,
  scatterOf,
  SPEED_REPORTS,
  straight,
} from './builders';

describe.each(PHONES)(PHONE_TITLE, (phone) => {
  // At a run, fixes 5 s apart cut a bend by more than these limits before any filter sees them.
  const speeds = phone.everySec === 1 ? [1.3, 5] : [1.3];
  const lostM = (course, metres, mps) =>
    metres - measure(record(phone, [{ metres, mps }, { standSec: 5 }], { course })).distanceM;

  test.each(speeds)('a lap of a 400 m track at %d m/s is within 0.3%%', (mps) => {
    expect(Math.abs(lostM(athleticsTrack, 400, mps))).toBeLessThanOrEqual(1.2);
  });

  test.each(speeds)('a first lap of a 100 m circle at %d m/s is within 1.5%%', (mps) => {
    expect(Math.abs(lostM(circle(100), 100, mps))).toBeLessThanOrEqual(1.5);
  });

  test.each(speeds)('a turnaround at %d m/s loses at most 8 m, wherever it falls', (mps) => {
    const turns = [50, 51, 52, 53, 54, 55, 56, 57];

    const losses = turns.map((turnM) => Math.abs(lostM(outAndBack(turnM), 2 * turnM, mps)));

    expect(Math.max(...losses)).toBeLessThanOrEqual(8);
  });
});

test('shuttles of 15 m keep their corners', () => {
  const course = (m) => outAndBack(15)(m % 30);

  const { distanceM } = measure(record(GOOD_PHONE, [{ metres: 600, mps: 1.5 }], { course }));

  expect(distanceM).toBeCloseTo(600, 0);
});

test.each([
  ['Tennessee', 35.6, -86.3],
  ['Patagonia', -51.7, -72.5],
  ['Sydney', -33.9, 151.2],
  ['across the equator', -0.001, 32.5],
  ['across the date line', -16.8, 179.999],
  ['at 78° north', 78.2, 15.6],
])('a kilometre is a kilometre: %s', (_, lat, lon) => {
  const where = { home: { lat, lon }, course: (m) => [0.6 * m, 0.8 * m] };

  const { distanceM } = measure(record(GOOD_PHONE, [{ metres: 1000, mps: 2.5 }], where));

  expect(distanceM).toBeCloseTo(1000, 1);
});

describe.each(SPEED_REPORTS)('with fixes scattered by 2 m, speed %s', (speed) => {
  function errorShare(course, { mps, everySec = 1 }) {
    const legs = [{ metres: 3000, mps, jitter: scatterOf(2) }];
    const fixes = record({ ...GOOD_PHONE, speed, everySec }, legs, { course });
    return Math.abs(measure(fixes).distanceM / 3000 - 1);
  }

  test.each([
    { mps: 1.9, everySec: 1 },
    { mps: 2.5, everySec: 1 },
    { mps: 1.9, everySec: 2 },
    { mps: 1.9, everySec: 5 },
  ])('a straight run at $mps m/s, a fix every $everySec s, is within 3%', (run) => {
    expect(errorShare(straight, run)).toBeLessThan(0.03);
  });

  test.each([1.9, 2.5])('a hairpin every 25 m at %d m/s is within 5%%', (mps) => {
    expect(errorShare(hairpins, { mps })).toBeLessThan(0.05);
  });
});

test('scatter along the date line is no worse than elsewhere', () => {
  const legs = () => [{ metres: 500, mps: 2, jitter: scatterOf(2) }];
  const metresAt = (lon) =>
    measure(record(GOOD_PHONE, legs(), { home: { lat: -16.8, lon } })).distanceM;

  expect(metresAt(180)).toBeCloseTo(metresAt(30), 1);
});

test.each([0.8, 2.5])('at least 85%% of garden laps at %d m/s count, at 15 m accuracy', (mps) => {
  const legs = [{ metres: 640, mps, jitter: scatterOf(0.3) }];

  const fixes = record({ ...GOOD_PHONE, accuracyM: 15 }, legs, { course: garden });

  expect(measure(fixes).distanceM).toBeGreaterThan(0.85 * 640);
});

test('a position that slides back and snaps forward makes no corner', () => {
  const zigzag = (sec) => [sec % 2 ? 0.75 : -0.75, 0];
  const sliding = (sec) => [zigzag(sec)[0], -2 * Math.max((sec % 20) - 14, 0)];

  const fixes = record(GOOD_PHONE, [{ metres: 410, mps: 1, jitter: sliding }]);

  expect(measure(fixes).distanceM).toBeLessThan(1.03 * 410);
});

test('two fixes a second that share most of their error are within 3%', () => {
  const scatter = scatterOf(0.25);
  let error = [0, 0];
  const jitter = () => (error = scatter().map((offM, axis) => offM + 0.8 * error[axis]));

  const fixes = record({ ...GOOD_PHONE, everySec: 0.5 }, [{ metres: 500, mps: 1, jitter }]);

  expect(measure(fixes).distanceM).toBeLessThan(1.03 * 500);
});

test.each([
  ['a fix every 5 s', { everySec: 5 }, {}],
  ['fixes scattered by 2 m', {}, { jitter: scatterOf(2) }],
])('most of the garden laps count with %s', (_, phone, noise) => {
  const legs = [{ metres: 3200, mps: 2.5, ...noise }];

  const fixes = record({ ...GOOD_PHONE, ...phone }, legs, { course: garden });

  expect(measure(fixes).distanceM).toBeGreaterThan(0.65 * 3200);
});
