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
  const speeds = phone.everySec === 1 ? [1.6, 2.5, 4] : [0.8, 1.6];
  const lostM = (course, metres, mps) =>
    metres - measure(record(phone, [{ metres, mps }, { standSec: 5 }], { course })).distanceM;

  test.each(speeds)('laps of a 400 m track at %d m/s are within 0.3%%', (mps) => {
    expect(Math.abs(lostM(athleticsTrack, 800, mps))).toBeLessThanOrEqual(2.4);
  });

  test.each(speeds)('further laps of a 100 m circle at %d m/s are within 1.5%%', (mps) => {
    const lostAfterFirstLapM = lostM(circle(100), 500, mps) - lostM(circle(100), 100, mps);

    expect(Math.abs(lostAfterFirstLapM)).toBeLessThanOrEqual(6);
  });

  test('the first step cuts at most 15 m off a 100 m circle', () => {
    expect(lostM(circle(100), 100, 1.6)).toBeLessThanOrEqual(15);
  });

  test.each(speeds)('a turnaround at %d m/s loses at most 8 m, wherever it falls', (mps) => {
    const turns = [50, 51, 52, 53, 54, 55, 56, 57];

    const losses = turns.map((turnM) => Math.abs(lostM(outAndBack(turnM), 2 * turnM, mps)));

    expect(Math.max(...losses)).toBeLessThan(8.01);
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
