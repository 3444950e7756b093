import { aRun, aYard, FIRST_BELL_AT } from '../../../test/builders/records';
import { completedDistanceM, elapsedMs, totalTimeMs, yardRestMs, yardTimeMs } from '../results';

test('no time has elapsed before the first bell', () => {
  expect(elapsedMs(aRun(), FIRST_BELL_AT - 5000)).toBe(0);
});

test('total time runs from the first bell, rests included', () => {
  expect(totalTimeMs(aRun())).toBe(600_000);
});

test("a best's distance leaves out the unfinished yard", () => {
  expect(completedDistanceM(aRun({ yardsCompleted: 3, totalDistanceM: 750 }))).toBe(600);
});

test("a yard's time runs from its bell to its finish", () => {
  expect(yardTimeMs(aRun(), aYard())).toBe(120_000);
});

test("a missed yard's time runs to its cutoff", () => {
  expect(yardTimeMs(aRun(), aYard({ status: 'missed', finishedAt: null }))).toBe(300_000);
});

test('a rest runs from the finish to the next bell', () => {
  expect(yardRestMs(aRun(), aYard())).toBe(180_000);
});

test('a quit cuts the rest short', () => {
  expect(yardRestMs(aRun({ endedAt: FIRST_BELL_AT + 150_000 }), aYard())).toBe(30_000);
});

test('a missed yard has no rest', () => {
  expect(yardRestMs(aRun(), aYard({ status: 'missed', finishedAt: null }))).toBeNull();
});
