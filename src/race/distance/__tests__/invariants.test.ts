import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { isUsable } from '../fixQuality';
import { athleticsTrack, fixAt, GOOD_PHONE, measure, record, scatterOf } from './builders';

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
  fc.assert(fc.property(fixes, yard, check), { seed: 4167, numRuns: 100 });
}

const neighbours = (items) => items.slice(1).map((item, i) => [items[i], item]);
const metresOf = ([a, b]) => Geodesic.WGS84.Inverse(a.lat, a.lon, b.lat, b.lon).s12;
const acceptedOf = ({ stored }) => stored.filter((point) => point.accepted);

test('the distance never falls', () => {
  forAnyYard((fixes, yard) => {
    const distances = measure(fixes, yard).history.map(({ live }) => live.race.totalDistanceM);

    expect(neighbours(distances).filter(([before, after]) => after < before)).toEqual([]);
  });
});

test('the distance is the sum of the geodesics between the accepted points', () => {
  forAnyYard((fixes, yard) => {
    const measured = measure(fixes, yard);

    const sumM = neighbours(acceptedOf(measured)).reduce((sum, leg) => sum + metresOf(leg), 0);

    expect(measured.distanceM).toBeCloseTo(Math.min(sumM, yard.yardDistanceM), 6);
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

    expect(legs.filter(([a, b]) => metresOf([a, b]) > 0.012 * (b.t - a.t) + 0.02)).toEqual([]);
  });
});

test('only usable fixes are accepted', () => {
  forAnyYard((fixes, yard) => {
    expect(acceptedOf(measure(fixes, yard)).filter((point) => !isUsable(point))).toEqual([]);
  });
});

test('every fix is stored with its time and place as recorded', () => {
  forAnyYard((fixes, { restFix }) => {
    const inOrder = [...fixes].sort((a, b) => a.t - b.t);

    const { stored } = measure(inOrder, { restFix, yardDistanceM: Infinity });

    const recorded = inOrder.map(({ t, lat, lon }) => ({ t, lat, lon }));
    expect(stored.filter(({ sequence }) => sequence > 0)).toMatchObject(recorded);
  });
});

const throughJson = (saved) => JSON.parse(JSON.stringify(saved));

test("the race's state is plain JSON", () => {
  forAnyYard((fixes, yard) => {
    const { live } = measure(fixes, yard);

    expect(throughJson(live)).toStrictEqual(live);
  });
});

test('a yard resumed from JSON before every fix ends in the same state', () => {
  forAnyYard((fixes, yard) => {
    const resumed = measure(fixes, { ...yard, between: throughJson });

    expect(resumed.live).toEqual(measure(fixes, yard).live);
  });
});

test('a yard resumed from JSON before every fix stores the same points', () => {
  forAnyYard((fixes, yard) => {
    const resumed = measure(fixes, { ...yard, between: throughJson });

    expect(resumed.stored).toEqual(measure(fixes, yard).stored);
  });
});

describe('over a classic yard', () => {
  const fixes = record(GOOD_PHONE, [{ metres: 6706, mps: 2, jitter: scatterOf(2) }], {
    course: athleticsTrack,
  });

  function geodesicsPerFix(count) {
    const inverse = jest.spyOn(Geodesic.WGS84, 'Inverse');
    measure(fixes.slice(0, count));
    const calls = inverse.mock.calls.length;
    inverse.mockRestore();
    return calls / count;
  }

  test('a fix costs no more than in the first five minutes', () => {
    expect(geodesicsPerFix(fixes.length) / geodesicsPerFix(300)).toBeLessThan(1.05);
  });

  test('the state stays under 3 kB', () => {
    const sizes = measure(fixes).history.map(
      ({ live }) => JSON.stringify({ ...live, race: null, yard: null }).length,
    );

    expect(Math.max(...sizes)).toBeLessThan(3000);
  });
});
