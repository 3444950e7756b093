import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, delimiter, join } from 'node:path';
import { dependencies, scripts } from '../../package.json';
import { autolinking, makeTemporaryFolder, PROJECT_ROOT } from './expoProject';

const PATCHES = readdirSync(join(PROJECT_ROOT, 'patches')).map((fileName) => {
  const path = join(PROJECT_ROOT, 'patches', fileName);
  const [name, version] = basename(fileName, '.patch').split('+');
  const files = readFileSync(path, 'utf8').match(/(?<=^\+\+\+ b\/).*/gm);
  return { name, version, path, files };
});

test('audio, location, speech and the task manager are patched', () => {
  expect(PATCHES.map(({ name }) => name)).toEqual([
    'expo-audio',
    'expo-location',
    'expo-speech',
    'expo-task-manager',
  ]);
});

describe.each(PATCHES)('$name', ({ name, version, path }) => {
  test('has its patch applied', () => {
    const undo = spawnSync('git', ['apply', '--reverse', '--check', path], { cwd: PROJECT_ROOT });

    expect(undo.status).toBe(0);
  });

  test('is pinned to the version that was patched', () => {
    expect(dependencies[name]).toBe(version);
  });
});

test.each([
  ['android', '/android/'],
  ['apple', '/ios/'],
])('%s builds each package that is patched for it from source', (platform, folder) => {
  const patched = PATCHES.filter(({ files }) => files.some((file) => file.includes(folder)));

  expect(autolinking(platform).configuration.buildFromSource).toEqual(
    patched.map(({ name }) => name),
  );
});

describe('the step that follows an install', () => {
  const [{ name, files }] = PATCHES;
  let project;

  beforeEach(() => {
    project = makeTemporaryFolder();
    const patched = PATCHES.flatMap((patch) => [
      `node_modules/${patch.name}/package.json`,
      ...patch.files,
    ]);
    for (const path of ['package.json', 'patches', ...patched]) {
      cpSync(join(PROJECT_ROOT, path), join(project, path), { recursive: true });
    }
  });

  afterEach(() => rmSync(project, { recursive: true }));

  // With nothing but PATH: patch-package is strict of its own accord in CI and under Jest.
  function exitCode() {
    const PATH = [join(PROJECT_ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
    return spawnSync(scripts.postinstall, { cwd: project, shell: true, env: { PATH } }).status;
  }

  test('passes when every patch fits', () => {
    expect(exitCode()).toBe(0);
  });

  test('fails when a patch does not apply', () => {
    writeFileSync(join(project, files[0]), 'rewritten by a new release\n');

    expect(exitCode()).toBe(1);
  });

  test('fails when a patched package has another version', () => {
    const manifest = join(project, 'node_modules', name, 'package.json');
    writeFileSync(manifest, JSON.stringify({ name, version: '99.0.0' }));

    expect(exitCode()).toBe(1);
  });
});
