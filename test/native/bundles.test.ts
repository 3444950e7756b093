import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { makeTemporaryFolder, PROJECT_ROOT, runExpo } from './expoProject';

const ADAPTERS = readdirSync(join(PROJECT_ROOT, 'src/devices'))
  .filter((name) => /\.tsx?$/.test(name))
  .map((name) => `/src/devices/${name}`);

const output = makeTemporaryFolder();
const readJson = (path) => JSON.parse(readFileSync(join(output, path), 'utf8'));

beforeAll(() => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platforms, '--source-maps', '--output-dir', output]);
});

afterAll(() => rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  /** Each path starts at the project's root. */
  function sources() {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    return readJson(`${bundle}.map`).sources;
  }

  test('holds every adapter', () => {
    const bundled = sources();

    expect(ADAPTERS.filter((adapter) => !bundled.includes(adapter))).toEqual([]);
  });

  test('holds nothing from dev/ or test/', () => {
    expect(sources().filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
  });
});
