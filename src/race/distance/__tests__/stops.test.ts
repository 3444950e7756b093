import { ODOMETER_AT_BELL } from '../odometer';
import { hasStopped } from '../pace';
import {
  atSec,
  driftWithin,
  GOOD_PHONE,
  measure,
  PHONE_TITLE,
  PHONES,
  record,
  scatterOf,
} from './builders';

const RUN = { metres: 400, mps: 4 };

const isStoppedAfter = (fixes, options) => hasStopped(measure(fixes, options).odometer);

function readingsFrom(sec, fixes) {
  const later = measure(fixes).history.filter(({ t }) => t >= atSec(sec));
  return new Set(later.map(({ odometer }) => hasStopped(odometer)));
}

test('there is no stop before the first fix', () => {
  expect(hasStopped(ODOMETER_AT_BELL)).toBe(false);
});

test('14 s without progress is no stop', () => {
  expect(isStoppedAfter(record(GOOD_PHONE, [RUN, { standSec: 14 }]))).toBe(false);
});

test('15 s without progress is a stop', () => {
  expect(isStoppedAfter(record(GOOD_PHONE, [RUN, { standSec: 15 }]))).toBe(true);
});

test('missing fixes show no stop', () => {
  expect(isStoppedAfter(record(GOOD_PHONE, [RUN]), { waitSec: 120 })).toBe(false);
});

test.each([
  ['at 0.3 m/s', GOOD_PHONE, { mps: 0.3 }],
  ['at 0.5 m/s, with no reported speed', { ...GOOD_PHONE, speed: 'null' }, { mps: 0.5 }],
  ['with an accuracy of 30 m', { speed: 'stuck at 0', accuracyM: 30, everySec: 5 }, { mps: 0.8 }],
  ['with a fix every 20 s', { ...GOOD_PHONE, everySec: 20 }, { mps: 0.8 }],
  ['with scattered fixes', { ...GOOD_PHONE, speed: 'null' }, { mps: 0.8, jitter: scatterOf(2) }],
])('a walker %s never counts as stopped', (_, phone, walk) => {
  expect(readingsFrom(0, record(phone, [{ metres: 200, ...walk }]))).toEqual(new Set([false]));
});

describe.each(PHONES)(PHONE_TITLE, (phone) => {
  test('the last metres before a stop are counted', () => {
    const { distanceM } = measure(record(phone, [{ metres: 940, mps: 3 }, { standSec: 15 }]));

    expect(distanceM).toBeCloseTo(940, 1);
  });

  test('scatter does not end a stop', () => {
    const jitter = scatterOf(1.5);

    const fixes = record(phone, [
      { ...RUN, jitter },
      { standSec: 300, jitter },
    ]);

    expect(readingsFrom(135, fixes)).toEqual(new Set([true]));
  });

  test('drift does not end a stop', () => {
    const fixes = record(phone, [RUN, { standSec: 300, jitter: driftWithin(8) }]);

    expect(readingsFrom(120, fixes)).toEqual(new Set([true]));
  });

  test('walking on ends a stop', () => {
    const fixes = record(phone, [RUN, { standSec: 60 }, { metres: 15, mps: 1.5 }]);

    expect(isStoppedAfter(fixes)).toBe(false);
  });
});
