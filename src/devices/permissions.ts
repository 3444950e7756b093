import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Permissions } from '../types/devices';
import type { Grant, PermissionStatus } from '../types/permissions';
import {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  notifee,
  type NotificationSettings,
} from './notificationLibrary';
import { openSettingsPage } from './settingsPages';

const ANDROID_13 = 33;

const GRANTS: Record<Location.PermissionStatus, Grant> = {
  granted: 'granted',
  undetermined: 'unasked',
  denied: 'denied',
};

// Android reads as refused both notifications that were never asked for and an "Only this time" that
// has lapsed. They count as unasked until this launch has asked.
let hasAsked = false;

function grantIf(allowed: boolean): Grant {
  return allowed ? 'granted' : 'denied';
}

async function readLocation(): Promise<PermissionStatus['location']> {
  // First, because iOS reports every app as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';

  const { status, granted, canAskAgain, ios, android } =
    await Location.getForegroundPermissionsAsync();
  if (!granted && canAskAgain && !hasAsked) return 'unasked';
  const isPrecise = ios?.accuracy === 'full' || android?.accuracy === 'fine';
  return granted && !isPrecise ? 'approximate' : GRANTS[status];
}

async function readBackgroundLocation(): Promise<Grant> {
  const { status } = await Location.getBackgroundPermissionsAsync();
  return GRANTS[status];
}

function notificationsGrant({ authorizationStatus, ios }: NotificationSettings): Grant {
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
    // An iPhone can allow notifications with their sound off, and those ring no bell.
    return grantIf(ios.sound === IOSNotificationSetting.ENABLED);
  }
  const isUnasked = authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  const androidAsks = Platform.OS === 'android' && Platform.Version >= ANDROID_13;
  return isUnasked || (androidAsks && !hasAsked) ? 'unasked' : 'denied';
}

export const permissions: Permissions = {
  async read() {
    const isAndroid = Platform.OS === 'android';
    const settings = await notifee.getNotificationSettings();
    const alarmsAreExact = settings.android.alarm === AndroidNotificationSetting.ENABLED;
    return {
      location: await readLocation(),
      backgroundLocation: await readBackgroundLocation(),
      notifications: notificationsGrant(settings),
      exactAlarms: isAndroid ? grantIf(alarmsAreExact) : null,
      unrestrictedBattery: isAndroid
        ? grantIf(!(await notifee.isBatteryOptimizationEnabled()))
        : null,
    };
  },

  async request() {
    await Location.requestForegroundPermissionsAsync();

    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    hasAsked = true;

    // Last, and not after a refusal: from Android 11 this question leaves the app for Settings,
    // and a runner who never answers it must already have all that a race needs.
    if ((await readLocation()) === 'granted' && (await readBackgroundLocation()) === 'unasked') {
      await Location.requestBackgroundPermissionsAsync();
    }
  },

  openSettings: openSettingsPage,
};
