import { coveredText, distanceLeftText, distanceText, distanceWithUnit } from '../distanceText';
import { toGoWords } from '../toGo';

test.each([
  [200, '0.20'],
  [9994, '9.99'],
  [9996, '10.0'],
  [42_195, '42.2'],
])('%i m reads %s km', (metres, text) => {
  expect(distanceText(metres, 'km')).toBe(text);
});

test.each([
  [135, 200, 'km', '0.14'],
  [195, 200, 'km', '0.19'],
  [200, 200, 'km', '0.20'],
  [195, 200, 'mi', '0.11'],
  [6705, 6706, 'mi', '4.16'],
  [9999, 10_000, 'km', '9.99'],
  [21_090, 21_097, 'km', '21.0'],
])('%i m of a %i m yard, in %s, reads %s', (metres, yardDistanceM, unit, text) => {
  expect(coveredText(metres, yardDistanceM, unit)).toBe(text);
});

test('24 classic yards read 100.0 mi', () => {
  expect(distanceWithUnit(24 * 6706, 'mi')).toBe('100.0 mi');
});

test.each([
  [0.4, '0.01'],
  [70, '0.07'],
  [10_001, '10.1'],
])('%d m left reads %s km', (metres, text) => {
  expect(distanceLeftText(metres, 'km')).toBe(text);
});

test.each([
  [0.2, 'km', '1 metre to go'],
  [59.2, 'km', '60 metres to go'],
  [59.2, 'mi', '195 feet to go'],
  [999.5, 'km', '1 kilometre to go'],
  [1200, 'km', '1.2 kilometres to go'],
  [1609, 'mi', '1 mile to go'],
])('%d m left, in %s, is "%s"', (metres, unit, words) => {
  expect(toGoWords(metres, unit)).toBe(words);
});
