import { ODOMETER_AT_BELL } from '../odometer';
import { metresFromStart, movingSpeedMps, speedMps } from '../pace';
import {
  atSec,
  BELL,
  GOOD_PHONE,
  measure,
  outAndBack,
  PHONE_TITLE,
  PHONES,
  record,
  scatterWithin,
  without,
} from './builders';

function speedsFrom(sec, fixes) {
  const { history } = measure(fixes);
  return history.filter(({ t }) => t >= atSec(sec)).map(({ t, odometer }) => speedMps(odometer, t));
}

const lastSpeed = (fixes) => speedsFrom(0, fixes).at(-1);

test('there is no pace before the first fix', () => {
  expect(speedMps(ODOMETER_AT_BELL, BELL)).toBeNull();
});

test('with a good signal, a walker sees a pace 10 s after setting off', () => {
  expect(lastSpeed(record(GOOD_PHONE, [{ metres: 14, mps: 1.4 }]))).toBeCloseTo(1.4, 1);
});

test('jitter of a metre moves the pace by under 5%', () => {
  const fixes = record(GOOD_PHONE, [{ metres: 900, mps: 3, jitter: scatterWithin(1) }]);

  const errors = speedsFrom(30, fixes).map((mps) => Math.abs(mps - 3));

  expect(Math.max(...errors)).toBeLessThan(0.15);
});

test('a slow walk shows its pace without a break', () => {
  const speeds = speedsFrom(60, record(GOOD_PHONE, [{ metres: 200, mps: 0.8 }]));

  expect(new Set(speeds.map((mps) => mps?.toFixed(2)))).toEqual(new Set(['0.80']));
});

test('a change of pace shows in full after 40 s', () => {
  const fixes = record(GOOD_PHONE, [
    { metres: 300, mps: 3 },
    { metres: 60, mps: 1.5 },
  ]);

  expect(lastSpeed(fixes)).toBeCloseTo(1.5, 1);
});

test('there is no pace at a standstill', () => {
  const fixes = record(GOOD_PHONE, [
    { metres: 300, mps: 3 },
    { standSec: 120, jitter: scatterWithin(1) },
  ]);

  expect(new Set(speedsFrom(125, fixes))).toEqual(new Set([null]));
});

test('a stop does not drag down the pace after it', () => {
  const fixes = record(GOOD_PHONE, [
    { metres: 300, mps: 3 },
    { standSec: 25 },
    { metres: 30, mps: 2 },
  ]);

  expect(lastSpeed(fixes)).toBeCloseTo(2, 1);
});

test('there is no pace 15 s after the last fix', () => {
  const { odometer } = measure(record(GOOD_PHONE, [{ metres: 300, mps: 3 }]));

  expect(speedMps(odometer, atSec(115))).toBeNull();
});

test('with a fix every 20 s, the pace lasts until the next', () => {
  const { odometer } = measure(record({ ...GOOD_PHONE, everySec: 20 }, [{ metres: 300, mps: 3 }]));

  expect(speedMps(odometer, atSec(119))).toBeCloseTo(3, 1);
});

test('there is no average speed before the runner has moved', () => {
  expect(movingSpeedMps(measure(record(GOOD_PHONE, [{ standSec: 60 }])).odometer)).toBeNull();
});

describe.each(PHONES)(`the average speed while moving: ${PHONE_TITLE}`, (phone) => {
  const run = { metres: 750, mps: 2.5 };
  const averageOf = (fixes) => movingSpeedMps(measure(fixes).odometer);

  test('leaves out a late start', () => {
    expect(averageOf(record(phone, [{ standSec: 70 }, run]))).toBeCloseTo(2.5, 1);
  });

  test('leaves out a stop of nine minutes', () => {
    const stop = { standSec: 540, jitter: scatterWithin(1) };

    expect(averageOf(record(phone, [run, stop, run]))).toBeCloseTo(2.5, 1);
  });

  test('holds during a stop', () => {
    expect(averageOf(record(phone, [run, { standSec: 120 }]))).toBeCloseTo(2.5, 1);
  });

  test('leaves out a stop with no fixes', () => {
    const fixes = without(record(phone, [run, { standSec: 540 }, run]), [301, 840]);

    expect(averageOf(fixes)).toBeCloseTo(2.5, 1);
  });

  test('includes a walking break', () => {
    expect(averageOf(record(phone, [run, { metres: 300, mps: 1 }]))).toBeCloseTo(1.75, 1);
  });

  test('includes a gap in which the runner went on', () => {
    expect(averageOf(without(record(phone, [run]), [100, 190]))).toBeCloseTo(2.5, 1);
  });
});

test('the way back brings the runner nearer to the start', () => {
  const fixes = record(GOOD_PHONE, [{ metres: 552, mps: 4 }], { course: outAndBack(300) });

  expect(metresFromStart(measure(fixes).odometer)).toBeCloseTo(48, 1);
});
