import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { BOOKED_CUE_KINDS } from '../../src/types/cues';
import { CUE_SOUNDS } from '../../src/utils/cueSounds';
import { copyProjectTo, makeTemporaryFolder, runExpo } from './expoProject';

const BOOKED_SOUNDS = BOOKED_CUE_KINDS.map((kind) => CUE_SOUNDS[kind].name);

const project = makeTemporaryFolder();
const read = (path) => readFileSync(join(project, path), 'utf8');
const exists = (path) => existsSync(join(project, path));

beforeAll(() => {
  copyProjectTo(project);
  const env = { GOOGLE_MAPS_ANDROID_KEY: 'a-maps-key' };
  runExpo(['prebuild', '--no-install'], { cwd: project, env });
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the iOS project', () => {
  const info = () => plist.parse(read('ios/Loneyard/Info.plist'));

  function appResources() {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
    const app = xcode.getTarget('com.apple.product-type.application');
    return xcode.pbxResourcesBuildPhaseObj(app.uuid).files.map((file) => file.comment);
  }

  test('carries the name and version of the app', () => {
    expect(info()).toMatchObject({
      CFBundleDisplayName: 'Loneyard',
      CFBundleShortVersionString: version,
    });
  });

  test('has the bundle id app.loneyard', () => {
    expect(IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(project)).toBe('app.loneyard');
  });

  test('runs in the background for audio and location only', () => {
    expect(info().UIBackgroundModes.sort()).toEqual(['audio', 'location']);
  });

  test('asks for no permission that it does not use', () => {
    const asked = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));

    expect(asked.sort()).toEqual([
      // The development client adds this one, and strips it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', 'to measure each yard'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'if iOS closes the app'],
  ])('says why in %s', (key, reason) => {
    expect(info()[key]).toContain(reason);
  });

  test('is entitled to time-sensitive notifications and nothing else', () => {
    expect(plist.parse(read('ios/Loneyard/Loneyard.entitlements'))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test.each(BOOKED_SOUNDS)('bundles the sound %s', (name) => {
    expect(exists(`ios/Loneyard/${name}.wav`)).toBe(true);
    expect(appResources()).toContain(`${name}.wav in Resources`);
  });

  test('registers the icon font', () => {
    expect(info().UIAppFonts).toContain('Ionicons.ttf');
  });
});

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const keptResources = () => read(`${MAIN}/res/raw/notifications_keep.xml`).split(/[",]/);
  let manifest;

  beforeAll(async () => {
    const path = join(project, MAIN, 'AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
  });

  function permissions({ removed }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('has the package app.loneyard', async () => {
    expect(await AndroidConfig.Package.getApplicationIdAsync(project)).toBe('app.loneyard');
  });

  test('asks for no permission that it does not use', () => {
    expect(permissions({ removed: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the permissions that libraries would add', () => {
    expect(permissions({ removed: true })).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(BOOKED_SOUNDS)('keeps the sound %s in a release', (name) => {
    expect(exists(`${MAIN}/res/raw/${name}.wav`)).toBe(true);
    expect(keptResources()).toContain(`@raw/${name}`);
  });

  test('keeps the notification icon in a release', () => {
    expect(exists(`${MAIN}/res/drawable-xxxhdpi/notification_icon.png`)).toBe(true);
    expect(keptResources()).toContain('@drawable/notification_icon');
  });

  test("points Gradle at a repository that holds notifee's core", () => {
    const [, repository] = read('android/build.gradle').match(/url "\$rootDir\/(.*notifee.*)"/);

    expect(exists(join('android', repository, 'app/notifee/core'))).toBe(true);
  });

  test('takes the maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-maps-key' },
    });
  });
});
