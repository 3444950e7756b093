import { ODOMETER_AT_BELL } from '../odometer';
import { stoppedShortAt } from '../stoppedShort';
import {
  atSec,
  circle,
  driftWithin,
  GOOD_PHONE,
  measure,
  outAndBack,
  PHONE_TITLE,
  PHONES,
  record,
  scatterWithin,
  straight,
} from './builders';

const YARD_M = 1000;

function afterRunning(metres, course) {
  return measure(record(GOOD_PHONE, [{ metres, mps: 4 }], { course })).odometer;
}

describe('where a stop counts as short', () => {
  test.each([
    ['past 90%', 904, straight],
    ['past half and back at the start', 600, circle(600)],
    ['past half and 48 m from the start', 552, outAndBack(300)],
  ])('%s, it does after 15 s', (_, metres, course) => {
    expect(stoppedShortAt(afterRunning(metres, course), YARD_M)).toBe(atSec(metres / 4 + 15));
  });

  test.each([
    ['before 90%', 896, straight],
    ['before half, back at the start', 400, circle(400)],
    ['past half and 52 m from the start', 548, outAndBack(300)],
    ['past the line', 1004, straight],
  ])('%s, it does not', (_, metres, course) => {
    expect(stoppedShortAt(afterRunning(metres, course), YARD_M)).toBeNull();
  });

  test('before the first fix, it does not', () => {
    expect(stoppedShortAt(ODOMETER_AT_BELL, YARD_M)).toBeNull();
  });
});

test.each([
  ['at 0.3 m/s', GOOD_PHONE, 0.3],
  ['at 0.5 m/s, with no reported speed', { ...GOOD_PHONE, speed: 'null' }, 0.5],
  ['with an accuracy of 30 m', { speed: 'stuck at 0', accuracyM: 30, everySec: 5 }, 0.8],
  ['with a fix every 20 s', { ...GOOD_PHONE, everySec: 20 }, 0.8],
])('a walker %s never counts as stopped', (_, phone, mps) => {
  const { history } = measure(
    record(phone, [
      { metres: 920, mps: 4 },
      { metres: 70, mps },
    ]),
  );

  const walking = history.filter(({ t }) => t >= atSec(230));
  const spareMs = walking.map(({ t, odometer }) => stoppedShortAt(odometer, YARD_M) - t);

  expect(Math.min(...spareMs)).toBeGreaterThan(phone.everySec * 1000);
});

describe.each(PHONES)(PHONE_TITLE, (phone) => {
  test('a runner who stops 60 m short has 60 m to go', () => {
    const { distanceM } = measure(record(phone, [{ metres: 940, mps: 3 }, { standSec: 15 }]));

    expect(YARD_M - distanceM).toBeCloseTo(60, 1);
  });

  test.each([
    ['jitter', scatterWithin(1)],
    ['drift', driftWithin(8)],
  ])('%s does not move the instant', (_, jitter) => {
    const { history } = measure(
      record(phone, [
        { metres: 940, mps: 4 },
        { standSec: 300, jitter },
      ]),
    );

    const stopped = history.filter(({ t }) => t >= atSec(255));
    const instants = new Set(stopped.map(({ odometer }) => stoppedShortAt(odometer, YARD_M)));

    expect([...instants]).toEqual([expect.any(Number)]);
  });

  test('walking on ends the stop', () => {
    const fixes = record(phone, [
      { metres: 940, mps: 4 },
      { standSec: 60 },
      { metres: 15, mps: 1.5 },
    ]);

    expect(stoppedShortAt(measure(fixes).odometer, YARD_M)).toBeGreaterThan(fixes.at(-1).t);
  });
});
