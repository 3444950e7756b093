import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { linkedModules } from './expoProject';

const findModule = (packageName, platform) =>
  linkedModules(platform).find((module) => module.packageName === packageName);

test('Android links the wake-up module, under the name of its Kotlin class', () => {
  const [{ sourceDir, modules }] = findModule('wake-up', 'android').projects;
  const classFile = `${modules[0].classifier.replaceAll('.', '/')}.kt`;

  const kotlin = readFileSync(join(sourceDir, 'src/main/java', classFile), 'utf8');

  expect(kotlin).toContain('Name("WakeUp")');
});

test('iOS leaves the wake-up module out', () => {
  expect(findModule('wake-up', 'apple')).toBeUndefined();
});

describe.each([
  ['race-activity', 'RaceActivity'],
  ['watch-link', 'WatchLink'],
  ['health-workout', 'HealthWorkout'],
])('the %s module', (packageName, podName) => {
  test('is linked on iOS, under the name of its Swift class', () => {
    const { pods, modules } = findModule(packageName, 'apple');
    const className = modules[0].class;

    const swift = readFileSync(join(pods[0].podspecDir, `${className}.swift`), 'utf8');

    expect(pods).toMatchObject([{ podName }]);
    expect(swift).toContain(`public final class ${className}: Module`);
  });

  test('is left out on Android', () => {
    expect(findModule(packageName, 'android')).toBeUndefined();
  });
});
