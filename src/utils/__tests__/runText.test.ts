import { aFormat, aRun } from '../../../test/builders/records';
import { runDateText, startTimeText, totalDistanceText } from '../runText';
import { HOUR_MS } from '../time';

const inHonolulu = aRun({
  firstBellAt: Date.parse('2027-01-09T21:30:07-10:00'),
  utcOffsetMs: -10 * HOUR_MS,
});

test('a run has the date of the place where it began', () => {
  expect(runDateText(inHonolulu)).toBe('9 Jan 2027');
});

test.each([
  [true, '21:30'],
  [false, '9:30\u00a0PM'],
])('with the 24-hour clock %s, its start time reads %s', (uses24HourClock, text) => {
  expect(startTimeText(inHonolulu, uses24HourClock)).toBe(text);
});

test('a total 3 m short of six yards does not read as six yards', () => {
  expect(totalDistanceText(aRun({ yardsCompleted: 5, totalDistanceM: 1197 }), 'km')).toBe('1.19');
});

test('a total never reads less than its completed yards, however short a yard is', () => {
  const formatSnapshot = aFormat({ yardDistanceM: 100 });
  const run = aRun({ formatSnapshot, yardsCompleted: 162, totalDistanceM: 16_200 });

  expect(totalDistanceText(run, 'mi')).toBe('10.1');
});
