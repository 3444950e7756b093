import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { autolinking } from './expoProject';

const LINKED = { apple: autolinking('apple').modules, android: autolinking('android').modules };

const findModule = (packageName, platform) =>
  LINKED[platform].find((module) => module.packageName === packageName);

test.each([
  ['wake-up', 'WakeUp'],
  ['loudness', 'Loudness'],
])('Android links %s, under the name of its Kotlin class', (packageName, moduleName) => {
  const [{ sourceDir, modules }] = findModule(packageName, 'android').projects;
  const classFile = `${modules[0].classifier.replaceAll('.', '/')}.kt`;

  const kotlin = readFileSync(join(sourceDir, 'src/main/java', classFile), 'utf8');

  expect(kotlin).toContain(`Name("${moduleName}")`);
});

test.each([
  ['race-activity', 'RaceActivity'],
  ['watch-link', 'WatchLink'],
  ['health-workout', 'HealthWorkout'],
  ['loudness', 'Loudness'],
])('iOS links %s, under the name of its Swift class', (packageName, podName) => {
  const { pods, modules } = findModule(packageName, 'apple');
  const className = modules[0].class;

  const swift = readFileSync(join(pods[0].podspecDir, `${className}.swift`), 'utf8');

  expect(pods).toMatchObject([{ podName }]);
  expect(swift).toContain(`public final class ${className}: Module`);
});

test('iOS leaves wake-up out', () => {
  expect(findModule('wake-up', 'apple')).toBeUndefined();
});

test.each(['race-activity', 'watch-link', 'health-workout'])('Android leaves %s out', (name) => {
  expect(findModule(name, 'android')).toBeUndefined();
});
