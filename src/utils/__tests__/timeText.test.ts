import {
  DASH,
  durationText,
  paceText,
  slowestPaceText,
  timeLeftText,
  timeOfDay,
} from '../timeText';

test.each([
  [0, '0:00'],
  [245, '4:05'],
  [3600, '1:00:00'],
  [102_568, '28:29:28'],
  [428_400, '119:00:00'],
])('%i s reads %s', (seconds, text) => {
  expect(durationText(seconds * 1000)).toBe(text);
});

test('time left rounds up', () => {
  expect(timeLeftText(1)).toBe('0:01');
});

test('time left stops at zero', () => {
  expect(timeLeftText(-5000)).toBe('0:00');
});

test('a pace of 359.6 s a kilometre is 6:00', () => {
  expect(paceText(1000 / 359.6, 'km')).toBe('6:00');
});

test('a classic yard in an hour is 14:24 a mile', () => {
  expect(paceText(6706 / 3600, 'mi')).toBe('14:24');
});

test('the slowest pace for 1 km in 5 minutes is 4:59, since 5:00 misses the cutoff', () => {
  expect(slowestPaceText({ yardDistanceM: 1000, intervalSec: 300 }, 'km')).toBe('4:59');
});

test('the pace at a standstill is a dash', () => {
  expect(paceText(null, 'km')).toBe(DASH);
});

test.each([
  ['13:00:00', true, { value: '13:00' }],
  ['13:00:00', false, { value: '1:00', unit: 'PM' }],
  ['09:21:07', true, { value: '09:21:07' }],
])('%s, with the 24-hour clock %s, reads %j', (time, uses24HourClock, text) => {
  expect(timeOfDay(Date.parse(`2027-01-09T${time}`), uses24HourClock)).toEqual(text);
});
