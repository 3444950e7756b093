import { aRun, FIRST_BELL_AT } from '../../../test/builders/records';
import { kathmandu, newYork } from '../../../test/builders/zones';
import { bellAt, firstBellAfter, oneMinuteAfter, timedCuesAfter } from '../schedule';

const utc = () => 0;
const firstBell = (now, minutes, zone) => firstBellAfter(Date.parse(now), minutes * 60, zone);

test('yard 120 starts 119 intervals after the first bell', () => {
  expect(bellAt(aRun(), 120)).toBe(FIRST_BELL_AT + 119 * 300_000);
});

test('a bell is announced at three, two and one minutes, and at three seconds', () => {
  const cues = timedCuesAfter(aRun(), 0).filter((cue) => cue.yardNumber === 1);

  expect(cues.map((cue) => [cue.kind, (cue.at - FIRST_BELL_AT) / 1000])).toEqual([
    ['threeMinutes', -180],
    ['twoMinutes', -120],
    ['oneMinute', -60],
    ['countdown', -3],
    ['bell', 0],
  ]);
});

test('from the instant of a bell, the cues ahead are those of the next two bells', () => {
  const yardNumbers = timedCuesAfter(aRun(), FIRST_BELL_AT).map((cue) => cue.yardNumber);

  expect(yardNumbers).toEqual([2, 2, 2, 2, 2, 3, 3, 3, 3, 3]);
});

describe.each([
  ['UTC', 'Z', utc],
  ['Kathmandu', '+05:45', kathmandu],
  ['New York', '-05:00', newYork],
])('the first bell in %s', (_place, suffix, zone) => {
  test.each([
    [60, '11:00'],
    [45, '10:30'],
    [7, '10:23'],
    [240, '12:00'],
  ])('at 10:20, an interval of %i minutes gives %s', (minutes, time) => {
    expect(firstBell(`2027-01-09T10:20${suffix}`, minutes, zone)).toBe(
      Date.parse(`2027-01-09T${time}${suffix}`),
    );
  });
});

test('the first bell is strictly after now', () => {
  expect(firstBell('2027-01-09T11:00Z', 60, utc)).toBe(Date.parse('2027-01-09T12:00Z'));
});

test('the count of intervals restarts at midnight', () => {
  expect(firstBell('2027-01-09T23:56Z', 7, utc)).toBe(Date.parse('2027-01-10T00:00Z'));
});

test('the first bell follows the local clock across a change of the clocks', () => {
  expect(firstBell('2027-03-14T01:30-05:00', 240, newYork)).toBe(
    Date.parse('2027-03-14T04:00-04:00'),
  );
});

test.each([
  [1_000_000, 1_060_000],
  [1_000_001, 1_061_000],
])('one minute after %i ms, rounded up to a whole second, is %i', (now, expected) => {
  expect(oneMinuteAfter(now)).toBe(expected);
});
