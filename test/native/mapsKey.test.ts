import { runExpo } from './expoProject';

function configWithKey(key) {
  const env = { GOOGLE_MAPS_ANDROID_KEY: key };
  return JSON.parse(runExpo(['config', '--type', 'public', '--json'], { env }));
}

test('the app knows when it was built with an Android maps key', () => {
  expect(configWithKey('a-maps-key').extra.hasAndroidMapsKey).toBe(true);
});

test('the app knows when it was built without one', () => {
  expect(configWithKey('').extra.hasAndroidMapsKey).toBe(false);
});
