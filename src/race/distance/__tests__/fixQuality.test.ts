import { isReachable, isUsable } from '../fixQuality';
import { fixAt } from './builders';

describe('a fix on its own', () => {
  test.each([0.1, 30])('is usable at an accuracy of %p m', (accuracyM) => {
    expect(isUsable(fixAt(0, [0, 0], { accuracyM }))).toBe(true);
  });

  test.each([30.01, 0, -1, null, NaN])('is unusable at an accuracy of %p', (accuracyM) => {
    expect(isUsable(fixAt(0, [0, 0], { accuracyM }))).toBe(false);
  });

  test.each([
    [0, 0],
    [90.1, 5],
    [52, -180.1],
    [NaN, 5],
  ])('is unusable at %p, %p', (lat, lon) => {
    expect(isUsable(fixAt(0, [0, 0], { lat, lon }))).toBe(false);
  });

  test.each([
    [0, 32.5],
    [51.5, 0],
    [-16.8, 180],
  ])('is usable at %p, %p', (lat, lon) => {
    expect(isUsable(fixAt(0, [0, 0], { lat, lon }))).toBe(true);
  });
});

describe('the speed limit', () => {
  const dated = (sec, place) => ({ ...fixAt(sec, place), steadyMs: sec * 1000 });

  test('exactly 12 m/s passes', () => {
    expect(isReachable(dated(0, [0, 0]), dated(1, [0, 12]))).toBe(true);
  });

  test('12.05 m/s fails', () => {
    expect(isReachable(dated(0, [0, 0]), dated(1, [0, 12.05]))).toBe(false);
  });

  test('a timestamp that does not advance fails, even on the spot', () => {
    expect(isReachable(dated(1, [0, 0]), dated(1, [0, 0]))).toBe(false);
  });
});
