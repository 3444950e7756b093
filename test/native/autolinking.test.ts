import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { linkedModules } from './expoProject';

const findWakeUp = (platform) =>
  linkedModules(platform).find((module) => module.packageName === 'wake-up');

test('Android links the wake-up module, under the name of its Kotlin class', () => {
  const [{ sourceDir, modules }] = findWakeUp('android').projects;
  const classFile = `${modules[0].classifier.replaceAll('.', '/')}.kt`;

  const kotlin = readFileSync(join(sourceDir, 'src/main/java', classFile), 'utf8');

  expect(kotlin).toContain('Name("WakeUp")');
});

test('iOS leaves the wake-up module out', () => {
  expect(findWakeUp('apple')).toBeUndefined();
});
