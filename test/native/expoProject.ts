import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');

const GENERATED = ['node_modules', 'ios', 'android', 'dist', 'coverage'];

export function makeTemporaryFolder() {
  return mkdtempSync(join(tmpdir(), 'loneyard-'));
}

/** Prebuild writes into the project, so it is given a copy. Hidden files such as .env stay out. */
export function copyProjectTo(folder: string) {
  for (const name of readdirSync(PROJECT_ROOT)) {
    if (name.startsWith('.') || GENERATED.includes(name)) continue;
    cpSync(join(PROJECT_ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
}

function runScript(script: string, args: string[], { cwd = PROJECT_ROOT, env = {} } = {}) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      // Under Jest's own value, Babel and Metro would not build what a release does.
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_ANDROID_KEY: '',
      ...env,
    },
  });
}

export function runExpo(args: string[], options = {}) {
  return runScript('expo/bin/cli', args, options);
}

export function autolinking(platform: 'apple' | 'android') {
  const report = runScript('expo/bin/autolinking', ['resolve', '--platform', platform, '--json']);
  return JSON.parse(report);
}
