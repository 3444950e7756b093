import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { isReachable, isUsable } from '../fixQuality';
import { athleticsTrack, fixAt, GOOD_PHONE, measure, record } from './builders';

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const mostly = (usual, ...odd) =>
  fc.oneof({ arbitrary: usual, weight: 4 }, { arbitrary: fc.constantFrom(...odd), weight: 1 });

/** A few fixes with one heading, one speed and one fault. */
const stretch = fc.record({
  count: fc.integer({ min: 1, max: 20 }),
  everySec: mostly(fc.constantFrom(1, 5), 0, -3, 0.25, 12, 90),
  mps: mostly(between(0, 5), 0, 12, 13, 30),
  heading: between(0, 7),
  offM: mostly(fc.constant(0), 15, 40, 365, 5000),
  jitterM: mostly(fc.constant(0), 1, 8),
  accuracyM: mostly(between(1, 30), 30, 31, 0, -1, null, NaN),
  speedMps: mostly(between(0, 5), 0, -1, null, NaN),
  altitudeM: mostly(between(0, 900), null, Infinity),
});

function fixesOf(stretches) {
  let [sec, eastM, northM] = [0, 0, 0];
  return stretches.flatMap(({ count, everySec, mps, heading, offM, jitterM, ...reported }) =>
    Array.from({ length: count }, (_, i) => {
      sec = Math.max(0, sec + everySec);
      eastM += mps * everySec * Math.sin(heading);
      northM += mps * everySec * Math.cos(heading);
      return fixAt(sec, [eastM + offM, northM + (i % 2) * jitterM], reported);
    }),
  );
}

function forAnyYard(check) {
  const fixes = fc.array(stretch, { minLength: 1, maxLength: 12 }).map(fixesOf);
  const yard = fc.record({
    yardDistanceM: fc.constantFrom(100, 400, 6706),
    restFix: fc.constantFrom(null, fixAt(-1, [0, 0]), fixAt(-1, [365, 0]), fixAt(-600, [50, 0])),
  });
  fc.assert(fc.property(fixes, yard, check), { seed: 4167, numRuns: 200 });
}

const neighbours = (items) => items.slice(1).map((item, i) => [items[i], item]);
const acceptedOf = ({ stored }) => stored.filter((point) => point.accepted);

test('the distance never falls', () => {
  forAnyYard((fixes, yard) => {
    const distances = measure(fixes, yard).history.map(({ odometer }) => odometer.distanceM);

    expect(neighbours(distances).filter(([before, after]) => after < before)).toEqual([]);
  });
});

test('the distance is the sum of the geodesics between the accepted points', () => {
  forAnyYard((fixes, yard) => {
    const measured = measure(fixes, yard);

    const legs = neighbours(acceptedOf(measured));
    const lengths = legs.map(([a, b]) => Geodesic.WGS84.Inverse(a.lat, a.lon, b.lat, b.lon).s12);

    expect(measured.distanceM).toBeCloseTo(
      lengths.reduce((sum, m) => sum + m, 0),
      6,
    );
  });
});

test('the timestamps of accepted points strictly rise', () => {
  forAnyYard((fixes, yard) => {
    const legs = neighbours(acceptedOf(measure(fixes, yard)));

    expect(legs.filter(([a, b]) => b.t <= a.t)).toEqual([]);
  });
});

test('no leg between accepted points breaks the speed limit', () => {
  forAnyYard((fixes, yard) => {
    const legs = neighbours(acceptedOf(measure(fixes, yard)));

    expect(legs.filter(([a, b]) => !isReachable(a, b))).toEqual([]);
  });
});

test('only usable fixes are accepted', () => {
  forAnyYard((fixes, yard) => {
    expect(acceptedOf(measure(fixes, yard)).filter((point) => !isUsable(point))).toEqual([]);
  });
});

test('every fix is stored with its time and place as recorded', () => {
  forAnyYard((fixes, yard) => {
    const { history, stored } = measure(fixes, yard);

    const storedFixes = history.map(({ odometer }) => stored[odometer.pointCount - 1]);
    const recorded = fixes.slice(0, history.length).map(({ t, lat, lon }) => ({ t, lat, lon }));

    expect(storedFixes).toMatchObject(recorded);
  });
});

test('the odometer is plain JSON', () => {
  forAnyYard((fixes, yard) => {
    const { odometer } = measure(fixes, yard);

    expect(JSON.parse(JSON.stringify(odometer))).toStrictEqual(odometer);
  });
});

test('a yard resumed from JSON before every fix measures the same', () => {
  forAnyYard((fixes, yard) => {
    const { odometer, stored } = measure(fixes, yard);

    const resumed = measure(fixes, {
      ...yard,
      between: (saved) => JSON.parse(JSON.stringify(saved)),
    });

    expect([resumed.odometer, resumed.stored]).toEqual([odometer, stored]);
  });
});

describe('over a classic yard', () => {
  const fixes = record(GOOD_PHONE, [{ metres: 6706, mps: 2 }], { course: athleticsTrack });

  function geodesicsPerFix(count) {
    const inverse = jest.spyOn(Geodesic.WGS84, 'Inverse');
    measure(fixes.slice(0, count));
    const calls = inverse.mock.calls.length;
    inverse.mockRestore();
    return calls / count;
  }

  test('a fix costs as much as in the first five minutes', () => {
    expect(geodesicsPerFix(fixes.length) / geodesicsPerFix(300)).toBeCloseTo(1, 1);
  });

  test('the odometer stays under 1.2 kB', () => {
    const sizes = measure(fixes).history.map(({ odometer }) => JSON.stringify(odometer).length);

    expect(Math.max(...sizes)).toBeLessThan(1200);
  });
});
