import { FALL_BACK_AT, newYork, SPRING_FORWARD_AT } from '../../../test/builders/zones';
import { MINUTE_MS } from '../../utils/time';
import { bookableByLocalTime } from '../repeatedHour';

const minutes = (count) => FALL_BACK_AT + count * MINUTE_MS;

test('a cue in the first pass of the repeated hour is booked as it is', () => {
  expect(bookableByLocalTime(minutes(-3), minutes(-90), newYork)).toBe(minutes(-3));
});

test('a cue in the second pass cannot be booked during the first', () => {
  expect(bookableByLocalTime(minutes(57), minutes(-30), newYork)).toBeNull();
});

test('a cue in the second pass is booked once that pass has begun', () => {
  expect(bookableByLocalTime(minutes(57), minutes(0), newYork)).toBe(minutes(57));
});

test('a bell on the change itself is booked for one second before it', () => {
  expect(bookableByLocalTime(minutes(0), minutes(-30), newYork)).toBe(minutes(0) - 1000);
});

test('a cue after the repeated hour is booked as it is', () => {
  expect(bookableByLocalTime(minutes(60), minutes(-30), newYork)).toBe(minutes(60));
});

test('no hour repeats in spring', () => {
  const at = SPRING_FORWARD_AT + 10 * MINUTE_MS;

  expect(bookableByLocalTime(at, SPRING_FORWARD_AT - MINUTE_MS, newYork)).toBe(at);
});
