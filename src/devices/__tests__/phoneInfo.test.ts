import { getLocales } from 'expo-localization';
import { phoneInfo } from '../phoneInfo';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['us', 'mi'],
  ['uk', 'mi'],
  ['metric', 'km'],
  [null, 'km'],
])('a region whose system is %s runs in %s', (measurementSystem, unit) => {
  getLocales.mockReturnValue([{ measurementSystem }]);

  expect(phoneInfo.regionUnit()).toBe(unit);
});

test('each id is new', () => {
  expect(phoneInfo.newId()).not.toBe(phoneInfo.newId());
});
