import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.loneyard';
const DARK_BACKGROUND = '#050505';
const LIGHT_BACKGROUND = '#FAFAFA';

/** The system plays these for notifications, so they go into the native projects too. */
const NOTIFICATION_SOUNDS = [
  './assets/sounds/three_whistles.wav',
  './assets/sounds/two_whistles.wav',
  './assets/sounds/one_whistle.wav',
  './assets/sounds/pips.wav',
  './assets/sounds/cowbell.wav',
  './assets/sounds/no_gps.wav',
  './assets/sounds/behind_pace.wav',
  './assets/sounds/stopped_short.wav',
  './assets/sounds/tracking_stopped.wav',
];

/** Optional. Without it, Android draws a route with no map beneath. */
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

/** Optional. Without it, choose the team for each of the three targets in Xcode. */
const appleTeamId = process.env.APPLE_TEAM_ID;

const config: ExpoConfig = {
  name: 'Loneyard',
  slug: 'loneyard',
  scheme: 'loneyard',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    appleTeamId,
    entitlements: {
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSSupportsLiveActivities: true,
      NSHealthUpdateUsageDescription:
        'When you tap "Save to Health", Loneyard saves that run as a workout, with its distance and route.',
      // Never shown, but the App Store refuses an app that links HealthKit without it.
      NSHealthShareUsageDescription:
        'Loneyard reads nothing from Health. It only saves the runs that you choose.',
      // The share sheet's "Save Image" runs as this app, and can crash it without this text.
      NSPhotoLibraryAddUsageDescription:
        'When you choose "Save Image", Loneyard adds your result card to Photos.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // A restart clears every alarm. With this, notifee books the backup bells again.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ],
    blockedPermissions: [
      // From Expo's template and expo-file-system.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // From notifee.
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    ],
  },
  plugins: [
    // Built with Xcode 27, an app without scenes stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withBackgroundStart',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Loneyard uses your precise location during a race to measure each yard. It sends your route to no one.',
        locationAlwaysAndWhenInUsePermission:
          'With "Always", Loneyard can go on measuring your yard if iOS closes the app in the middle of a race. It never uses your location between races.',
        // Only iOS 10 and earlier read this text.
        locationAlwaysPermission: false,
        // Never shown, but expo-location links Core Motion, so the App Store demands it.
        motionUsagePermission:
          'Loneyard reads no motion or fitness data. It measures each yard with GPS alone.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android this adds only a service and a permission for lock-screen media controls.
        // Cues play under the location service there, and iOS has its audio mode above.
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    '@react-native-vector-icons/ionicons',
    ['./plugins/withIosNotificationSounds', { sounds: NOTIFICATION_SOUNDS }],
    [
      './plugins/withAndroidNotificationResources',
      { sounds: NOTIFICATION_SOUNDS, icon: './assets/images/notification-icon.png' },
    ],
    './plugins/withNotifeeRepository',
    './plugins/withoutBackgroundFetch',
    '@bacons/apple-targets',
  ],
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
};

export default config;
