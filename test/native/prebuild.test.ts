import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../package.json';
import { NOTIFIED_CUE_KINDS } from '../../src/types/cues';
import { CUE_SOUNDS } from '../../src/utils/cueSounds';
import { copyProjectTo, makeTemporaryFolder, runExpo } from './expoProject';

const BOOKED_SOUNDS = NOTIFIED_CUE_KINDS.map((kind) => CUE_SOUNDS[kind].name);

const project = makeTemporaryFolder();
const read = (path) => readFileSync(join(project, path), 'utf8');
const exists = (path) => existsSync(join(project, path));

beforeAll(() => {
  copyProjectTo(project);
  const env = { GOOGLE_MAPS_ANDROID_KEY: 'a-maps-key', APPLE_TEAM_ID: 'ATEAM12345' };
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

  test('declares only the permissions that it uses or that the App Store demands', () => {
    const asked = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));

    expect(asked.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // The development client adds this one, and strips it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', 'to measure each yard'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'if iOS closes the app'],
    ['NSHealthUpdateUsageDescription', 'saves that run as a workout'],
    ['NSHealthShareUsageDescription', 'reads nothing from Health'],
    ['NSMotionUsageDescription', 'reads no motion or fitness data'],
    ['NSPhotoLibraryAddUsageDescription', 'adds your result card to Photos'],
  ])('says why in %s', (key, reason) => {
    expect(info()[key]).toContain(reason);
  });

  test('is entitled to HealthKit, time-sensitive notifications and nothing else', () => {
    expect(plist.parse(read('ios/Loneyard/Loneyard.entitlements'))).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test.each(BOOKED_SOUNDS)('bundles the sound %s', (name) => {
    expect(exists(`ios/Loneyard/${name}.wav`)).toBe(true);
    expect(appResources()).toContain(`${name}.wav in Resources`);
  });

  test('supports Live Activities', () => {
    expect(info().NSSupportsLiveActivities).toBe(true);
  });

  test('registers the icon font', () => {
    expect(info().UIAppFonts).toContain('Ionicons.ttf');
  });
});

describe('the launch on iOS', () => {
  const appDelegate = () => read('ios/Loneyard/AppDelegate.swift');

  test("declares Expo's scene delegate", () => {
    const { UIApplicationSceneManifest } = plist.parse(read('ios/Loneyard/Info.plist'));

    expect(UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('hands that delegate the factory that it starts the app with', () => {
    expect(appDelegate()).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  });

  test('leaves the window to the scene', () => {
    expect(appDelegate()).not.toContain('startReactNative');
  });

  test('starts JavaScript with no scene, in a release only', () => {
    const [, inRelease] = appDelegate().match(/#if !DEBUG\n([^#]*)#endif/);

    expect(inRelease).toContain('factory.rootViewFactory.initializeReactHost(');
  });

  test('makes that start after the factory exists and before the launch returns', () => {
    expect(appDelegate()).toMatch(
      /let factory = .*initializeReactHost.*return super.application\(application, didFinish/s,
    );
  });
});

describe('the targets inside the iOS app', () => {
  const objects = () => IOSConfig.XcodeUtils.getPbxproj(project).hash.project.objects;

  function releaseSettings(targetName) {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcode, {
      targetName,
    });
    const unquoted = Object.entries(buildSettings).map(([key, value]) => [
      key,
      IOSConfig.XcodeUtils.unquote(String(value)),
    ]);
    return Object.fromEntries(unquoted);
  }

  const plistOf = (targetName, setting) =>
    plist.parse(read(join('ios', releaseSettings(targetName)[setting])));

  test('are both embedded', () => {
    const phases = Object.values(objects().PBXCopyFilesBuildPhase);
    const copied = phases.flatMap(({ files = [] }) => files.map(({ comment }) => comment));

    expect(copied.sort()).toEqual([
      'LoneyardWatch.app in Embed Watch Content',
      'LoneyardWidget.appex in Embed Foundation Extensions',
    ]);
  });

  test.each([
    ['LoneyardWidget', 'widget'],
    ['LoneyardWatch', 'watch'],
  ])('%s is compiled from targets/%s', (targetName, folder) => {
    const target = Object.values(objects().PBXNativeTarget).find(({ name }) => name === targetName);

    expect(target.fileSystemSynchronizedGroups).toMatchObject([{ comment: folder }]);
  });

  test.each(['LoneyardWidget', 'LoneyardWatch'])("%s has the app's team and version", (name) => {
    expect(releaseSettings(name)).toMatchObject({
      DEVELOPMENT_TEAM: 'ATEAM12345',
      MARKETING_VERSION: version,
    });
  });

  test('the widget runs on every iOS that the app does', () => {
    expect(releaseSettings('LoneyardWidget')).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'app.loneyard.widget',
      IPHONEOS_DEPLOYMENT_TARGET: releaseSettings('Loneyard').IPHONEOS_DEPLOYMENT_TARGET,
    });
  });

  test('the widget is a WidgetKit extension', () => {
    expect(plistOf('LoneyardWidget', 'INFOPLIST_FILE').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('the widget has no entitlement', () => {
    expect(releaseSettings('LoneyardWidget')).not.toHaveProperty('CODE_SIGN_ENTITLEMENTS');
  });

  test("the watch app is the phone app's companion", () => {
    expect(releaseSettings('LoneyardWatch')).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'app.loneyard.watch',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.loneyard',
    });
  });

  test('the watch app is entitled to HealthKit and nothing else', () => {
    expect(plistOf('LoneyardWatch', 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.developer.healthkit': true,
    });
  });

  test('the watch app has both background modes that Apple requires for taps in a workout', () => {
    expect(plistOf('LoneyardWatch', 'INFOPLIST_FILE')).toMatchObject({
      WKBackgroundModes: ['workout-processing'],
      UIBackgroundModes: ['audio'],
    });
  });

  test.each(['NSHealthUpdateUsageDescription', 'NSHealthShareUsageDescription'])(
    'the watch app says why in %s',
    (key) => {
      expect(plistOf('LoneyardWatch', 'INFOPLIST_FILE')[key]).toContain('while your wrist is down');
    },
  );

  test('the watch app has an icon', () => {
    const iconSet = 'targets/watch/Assets.xcassets/AppIcon.appiconset';
    const [icon] = JSON.parse(read(`${iconSet}/Contents.json`)).images;

    expect(icon.platform).toBe('watchos');
    expect(exists(`${iconSet}/${icon.filename}`)).toBe(true);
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

  test("asks no other repository for notifee's core", () => {
    expect(read('android/build.gradle')).toMatch(
      /exclusiveContent \{.*@notifee.*includeGroup "app.notifee"/s,
    );
  });

  test('takes the maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-maps-key' },
    });
  });
});
