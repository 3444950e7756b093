import { hasStopped } from '../pace';
import {
  atSec,
  circle,
  deliver,
  fixAt,
  GOOD_PHONE,
  inBatchesOf,
  oneByOne,
  record,
} from './builders';

const YARD = { yardDistanceM: 200, intervalMin: 5, waitSec: 60 };

/** A minute in the corral, a wait, and 201 m that end at this second. */
const finishingAt = (sec) =>
  record(GOOD_PHONE, [{ standSec: sec - 7 }, { metres: 201, mps: 3 }, { standSec: 90 }], {
    fromSec: -60,
  });

const stampedEarlier = (sec) => (delivery) => ({
  ...delivery,
  fixes: delivery.fixes.map((fix) => ({ ...fix, t: fix.t - sec * 1000 })),
});
const arrivingLater = (sec) => (delivery) => ({ ...delivery, at: delivery.at + sec * 1000 });
const from = (sec, change) => (delivery) =>
  delivery.at >= atSec(sec) ? change(delivery) : delivery;

describe.each([
  ['30 s ahead of', 30],
  ['an hour ahead of', 3600],
  ['1,024 weeks ahead of', 1024 * 7 * 24 * 3600],
  ['10 s behind', -10],
  ['2 s behind', -2],
])("with the phone's clock %s the timestamps", (_, aheadSec) => {
  const finishOf = (deliveries) =>
    deliver(deliveries.map(stampedEarlier(aheadSec)), YARD).finishedAtSec;

  test.each([1, 15])('a finish at 4:59 counts, in batches of %d', (size) => {
    expect(finishOf(inBatchesOf(size, finishingAt(299)))).toBe(299);
  });

  test.each([1, 15])('a finish at 5:00 does not, in batches of %d', (size) => {
    expect(finishOf(inBatchesOf(size, finishingAt(300)))).toBeNull();
  });

  test('no metre is lost when the first fix of all comes at the bell', () => {
    expect(finishOf(oneByOne(record(GOOD_PHONE, [{ metres: 210, mps: 3 }])))).toBe(67);
  });
});

describe('what is no difference of clocks', () => {
  const deliveries = oneByOne(finishingAt(299));

  test('fixes that always take 4 s to arrive', () => {
    expect(deliver(deliveries.map(arrivingLater(4)), YARD).finishedAtSec).toBe(299);
  });

  test('half a minute of fixes that come 20 s late', () => {
    expect(deliver(deliveries.map(from(270, arrivingLater(20))), YARD).finishedAtSec).toBe(299);
  });

  test('three long batches that each come 20 s late', () => {
    const batches = inBatchesOf(120, finishingAt(299)).map(arrivingLater(20));

    expect(deliver(batches, YARD).finishedAtSec).toBe(299);
  });

  test('a backlog that is handed over fix by fix', () => {
    const heldBack = (delivery) => ({ ...delivery, at: Math.max(delivery.at, atSec(340)) });

    expect(deliver(deliveries.map(from(200, heldBack)), YARD).finishedAtSec).toBe(299);
  });

  test('one fix that is dated 4 s ahead', () => {
    const late = oneByOne(finishingAt(302));
    late[100] = stampedEarlier(-4)(late[100]);

    expect(deliver(late, YARD).finishedAtSec).toBeNull();
  });

  test('two old batches that come just before the last one', () => {
    const fixes = finishingAt(297).filter(({ t }) => t <= atSec(297));
    const batch = (fromSec, toSec, sec) => ({
      at: atSec(sec),
      fixes: fixes.filter(({ t }) => t > atSec(fromSec) && t <= atSec(toSec)),
    });
    const batches = [
      batch(-61, 270, 270),
      batch(280, 290, 290),
      batch(270, 275, 291),
      batch(275, 280, 296),
      batch(290, 297, 297),
    ];

    expect(deliver(batches, YARD).finishedAtSec).toBe(297);
  });

  test('a cached fix that comes again and again', () => {
    const repeats = [-60, -59, -58, -57].map((sec) => ({
      at: atSec(sec),
      fixes: [fixAt(-3600, [0, 600])],
    }));

    expect(deliver(repeats).live.lastUsableFixAt).toBeNull();
  });
});

test('once a clock that was 4 s slow is put right, a finish after the bell does not count', () => {
  const slowUntil100 = (delivery) =>
    delivery.at < atSec(100) ? arrivingLater(-4)(delivery) : delivery;

  expect(deliver(oneByOne(finishingAt(302)).map(slowUntil100), YARD).finishedAtSec).toBeNull();
});

test('delivery times that vary by under a second change nothing that is stored', () => {
  const rest = oneByOne(record(GOOD_PHONE, [{ standSec: 300 }], { fromSec: -400 }));

  const { history } = deliver(rest.map((delivery, i) => arrivingLater((i % 7) / 8)(delivery)));

  expect(new Set(history.map(({ live }) => JSON.stringify(live.fixClock))).size).toBe(1);
});

describe.each([1, 5])('in mid-yard, with batches of %d', (size) => {
  const laps = record(GOOD_PHONE, [{ metres: 600, mps: 3 }], { course: circle(200) });
  const metresWith = (change) => deliver(inBatchesOf(size, laps).map(change)).distanceM;
  const bothBack = (delivery) => arrivingLater(-30)(stampedEarlier(30)(delivery));

  test('counting goes on when the clock and the timestamps step back 30 s', () => {
    expect(metresWith(from(100, bothBack))).toBeCloseTo(600, 0);
  });

  test('counting goes on when they step back to before the bell', () => {
    expect(metresWith(from(10, bothBack))).toBeCloseTo(600, 0);
  });

  test('counting goes on when only the clock steps back', () => {
    expect(metresWith(from(100, arrivingLater(-30)))).toBeCloseTo(600, 0);
  });

  test('counting goes on when only the timestamps step back', () => {
    expect(metresWith(from(100, stampedEarlier(30)))).toBeCloseTo(600, 0);
  });
});

test('a clock that steps back with no fix leaves the last one in the past', () => {
  const run = oneByOne(record(GOOD_PHONE, [{ metres: 300, mps: 3 }]));

  const { live } = deliver([...run, { at: atSec(70), fixes: [] }]);

  expect(live.lastUsableFixAt).toBeLessThanOrEqual(atSec(70));
});

describe('when only the clock steps 30 s forward, in mid-yard', () => {
  test('a finish after the bell does not count', () => {
    const deliveries = oneByOne(finishingAt(280)).map(from(100, arrivingLater(30)));

    expect(deliver(deliveries, YARD).finishedAtSec).toBeNull();
  });

  test('a walker is not taken to have stopped', () => {
    const walk = oneByOne(record(GOOD_PHONE, [{ metres: 200, mps: 0.8 }]));

    const { history } = deliver(walk.map(from(101, arrivingLater(30))));

    expect(history.filter(({ odometer }) => hasStopped(odometer))).toEqual([]);
  });
});
