import { DASH, durationText, paceText, timeLeftText, timeOfDay } from '../timeText';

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

test('the classic format allows 14:24 a mile', () => {
  expect(paceText(6706 / 3600, 'mi')).toBe('14:24');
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
