import {
  athleticsTrack,
  circle,
  GOOD_PHONE,
  measure,
  outAndBack,
  PHONE_TITLE,
  PHONES,
  record,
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
